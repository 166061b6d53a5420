import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { codeSchema, recipientSchema, type Recipient } from './auth';

const DIGIT_PATTERN = /\p{Nd}/u;

/** Unicode encodes the digits of every script in runs of ten, from zero to nine. */
function getDigitValue(digit: string): number {
  const previousCharacter = String.fromCodePoint(Number(digit.codePointAt(0)) - 1);
  return DIGIT_PATTERN.test(previousCharacter) ? (getDigitValue(previousCharacter) + 1) % 10 : 0;
}

export function convertDigitsToAscii(text: string): string {
  return text.replace(/\p{Nd}/gu, (digit) => String(getDigitValue(digit)));
}

/** Removes spaces and the invisible characters that pasting adds, and makes digits ASCII. */
function normalizeTypedText(text: string): string {
  return convertDigitsToAscii(text.replace(/[\s\p{Cf}]/gu, ''));
}

/** For web forms, which have no app to normalize them. A number without a country code is Indian. */
export function parseTypedRecipient(typedText: string): Recipient | undefined {
  const text = normalizeTypedText(typedText);
  const candidate = text.includes('@')
    ? { email: text }
    : { phone: parsePhoneNumberFromString(text, { defaultCountry: 'IN', extract: false })?.number };
  return recipientSchema.safeParse(candidate).data;
}

export function parseTypedCode(typedText: string): string | undefined {
  return codeSchema.safeParse(normalizeTypedText(typedText).replace('-', '')).data;
}
