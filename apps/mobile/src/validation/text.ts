/** The code point of the digit zero in each script of the poster languages, and in fullwidth. */
const ZERO_CODE_POINTS = [
  0x0660, 0x06f0, 0x0966, 0x09e6, 0x0a66, 0x0ae6, 0x0b66, 0x0be6, 0x0c66, 0x0ce6, 0x0d66, 0xff10,
];

/** Excludes the joiners U+200C and U+200D, which select letter forms in Indian scripts. */
const INVISIBLE_CHARACTERS = /[\u061C\u200B\u200E\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;

function convertDigit(digit: string): string {
  const codePoint = digit.charCodeAt(0);
  const zero = ZERO_CODE_POINTS.find((start) => codePoint >= start && codePoint <= start + 9);
  return zero === undefined ? digit : String(codePoint - zero);
}

/** Returns `text` as one trimmed line, without the invisible characters that pasting adds. */
export function normalizeLine(text: string): string {
  return text
    .replace(LONE_SURROGATES, '')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

function convertDigitsToAscii(text: string): string {
  return text.replace(/\p{Nd}/gu, convertDigit);
}

/** Like `normalizeLine`, for a phone number, code or address: digits become ASCII. */
export function normalizeIdentifier(text: string): string {
  return convertDigitsToAscii(normalizeLine(text.replace(/\p{Cf}/gu, '')));
}

export function countCodePoints(text: string): number {
  return [...text].length;
}
