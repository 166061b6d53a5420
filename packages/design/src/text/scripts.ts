const SCRIPT_PATTERNS = {
  latin: /\p{Script=Latin}/u,
  devanagari: /\p{Script=Devanagari}/u,
  tamil: /\p{Script=Tamil}/u,
  telugu: /\p{Script=Telugu}/u,
  kannada: /\p{Script=Kannada}/u,
  malayalam: /\p{Script=Malayalam}/u,
  bengali: /\p{Script=Bengali}/u,
  gujarati: /\p{Script=Gujarati}/u,
  gurmukhi: /\p{Script=Gurmukhi}/u,
  odia: /\p{Script=Oriya}/u,
  arabic: /\p{Script=Arabic}/u,
} as const;

export type Script = keyof typeof SCRIPT_PATTERNS;

export const SCRIPTS = Object.keys(SCRIPT_PATTERNS) as Script[];

/**
 * Returns the first non-Latin script of `SCRIPTS` that occurs in `text`, else `latin` if a Latin
 * letter occurs, else null: digits, punctuation and symbols belong to no script.
 */
export function detectScript(text: string): Script | null {
  const scripts = SCRIPTS.filter((script) => SCRIPT_PATTERNS[script].test(text));
  return scripts.find((script) => script !== 'latin') ?? scripts[0] ?? null;
}
