import { tokenize } from '../../catalog/search/tokenize';
import { convertDigitsToAscii } from '../../schemas/typedInput';
import type { Token } from './tokens';

const PHONE_PATTERNS = [
  /(?:\+\d{1,3}[ -]?|91[ -]|0)?[6-9]\d{4}[ -]?\d{5}/,
  /(?:\+91[ -]?)?[6-9]\d{2,3}[ -]\d{3}[ -]\d{3,4}/,
  /(?:\+91[ -]?\d{2,4}|0\d{2,4}|1800)[ -]\d{3,4}[ -]?\d{3,4}/,
  /\+?\d{10,13}/,
];

/** The first pattern that matches wins. Repetitions are bounded, so that scanning is linear. */
const TOKEN_PATTERNS: [Token['kind'], RegExp][] = [
  ['quote', /(?<!\d)["“”][^"“”]{1,400}["“”]/uy],
  ['quote', /(?<![\p{L}\p{M}\d])['‘]\p{L}[^'‘’\n]{1,200}['’](?![\p{L}\d])/uy],
  ['link', /[\w.+-]{1,64}@[a-z][a-z\d-]{0,62}(?:\.[a-z]{2,12}){1,3}/iy],
  ['link', /(?:https?:\/\/|www\.)[^\s,]{0,100}[^\s,.]/iy],
  ['link', /[a-z][a-z\d-]{2,62}\.(?:com|co\.in|in|org|net|example)(?![a-z])(?:\/[\w/-]{0,60})?/iy],
  ['link', /(?<!\w)[@#][a-z][\w.]{1,40}\w/iy],
  ['phone', new RegExp(`(?:${PHONE_PATTERNS.map(({ source }) => source).join('|')})(?!\\d)`, 'y')],
  ['date', /[0-3]?\d([/.-])[01]?\d\1(?:20)?\d\d(?!\d)|[0-3]\d\/(?:0\d|1[0-2])(?![\d/])/y],
  ['number', /\d{1,3}(?:,\d\d){0,3}(?:,\d{3}){1,3}(?!\d)|\d{1,2}:[0-5]\d|\d+(?:\.\d+)?/y],
  ['word', /[ap]\.m\b\.?|\p{L}[\p{L}\p{M}\p{Cf}]*(?:['’]\p{L}*)?/iuy],
  ['symbol', /\/[-=]/y],
  ['break', /[\n,;.!?|।॥۔،؟•…]|\p{Extended_Pictographic}|\p{Regional_Indicator}/uy],
  ['symbol', /[\p{P}\p{Sc}\p{Sm}°]/uy],
];

const EQUIVALENT_SYMBOLS: Record<string, string> = { '–': '-', '—': '-', '٪': '%', '％': '%' };

/** Returns the spelling under which the ways of typing `word` are equal. */
export function toWordKey(word: string): string {
  // The leading letter lets a suffix begin with a vowel sign.
  return tokenize(`x${word}`).join('').slice(1);
}

function matchToken(text: string, index: number): Token | undefined {
  for (const [kind, pattern] of TOKEN_PATTERNS) {
    pattern.lastIndex = index;
    const [match] = pattern.exec(text) ?? [];
    if (match !== undefined) {
      return {
        kind,
        text: match,
        key: kind === 'word' ? toWordKey(match) : (EQUIVALENT_SYMBOLS[match] ?? match),
        hasSpaceBefore: /\s/.test(text.charAt(index - 1)),
        tags: [],
        isUsed: false,
      };
    }
  }
  return undefined;
}

/** Splits `prompt` into untagged tokens. An emoji ends a clause, like a full stop. */
export function scanTokens(prompt: string): Token[] {
  // WhatsApp users type asterisks for bold text.
  const text = convertDigitsToAscii(prompt.normalize('NFC')).replaceAll('*', ' ');
  const tokens: Token[] = [];
  let index = 0;
  while (index < text.length) {
    const token = matchToken(text, index);
    if (token) {
      tokens.push(token);
    }
    index += token?.text.length ?? 1;
  }
  return tokens;
}
