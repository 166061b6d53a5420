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

const NON_LATIN_SCRIPTS = SCRIPTS.filter((script) => script !== 'latin');
const NON_LATIN_PATTERN =
  /[\p{sc=Deva}\p{sc=Taml}\p{sc=Telu}\p{sc=Knda}\p{sc=Mlym}\p{sc=Beng}\p{sc=Gujr}\p{sc=Guru}\p{sc=Orya}\p{sc=Arab}]/u;

/**
 * Returns the first non-Latin script that occurs in `text`, else `latin` if a Latin letter occurs,
 * else null: digits, punctuation and symbols belong to no script.
 */
export function detectScript(text: string): Script | null {
  const character = NON_LATIN_PATTERN.exec(text)?.[0];
  if (character === undefined) {
    return SCRIPT_PATTERNS.latin.test(text) ? 'latin' : null;
  }
  return NON_LATIN_SCRIPTS.find((script) => SCRIPT_PATTERNS[script].test(character)) ?? null;
}
