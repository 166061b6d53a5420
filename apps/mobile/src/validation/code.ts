import { normalizeIdentifier } from './text';

export const CODE_LENGTH = 6;

const COMPLETE_CODE_PATTERN = /\b\d{3}[ -]?\d{3}\b/;

/**
 * Returns the digits of a sign-in code after its input changed from `previousCode` to `text`.
 * A pasted code, also one inside a whole message, replaces the digits typed before it.
 */
export function parseCode(text: string, previousCode: string): string {
  const normalizedText = normalizeIdentifier(text);
  const appendedText = normalizedText.startsWith(previousCode)
    ? normalizedText.slice(previousCode.length)
    : normalizedText;
  const code = COMPLETE_CODE_PATTERN.exec(appendedText)?.[0] ?? normalizedText;
  return code.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
