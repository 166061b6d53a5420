import {
  hasClass,
  hasId,
  hasTag,
  isMeridiem,
  type Phrase,
  type Token,
} from '../interpretation/tokens';
import { MONTHS, WEEKDAYS } from '../interpretation/vocabularySchema';
import { isLatin } from '../interpretation/wordIndex';
import { capitalizeNames } from './capitalizeNames';
import { groupDigits } from './groupDigits';
import { toTitleCase } from './letterCase';
import { listSpellings, type Locale } from './locale';

/** In characters. */
const MIN_UPPERCASE_WORD_LENGTH = 4;
const MAX_ACRONYM_LENGTH = 5;
/** "Sun" and "may" are also common words. */
const MAX_DAY_ABBREVIATION_LENGTH = 3;

/** Inside a phrase, a currency word of an Indian script may carry a case ending: "1000 টাকার". */
function isInflectable(phrase: Phrase, index: number): boolean {
  const isAfterNumber = phrase[index - 1]?.kind === 'number';
  return isAfterNumber && phrase[index + 1]?.kind === 'word' && !isLatin(phrase[index]?.text ?? '');
}

/** Writes "Rs.499/-" and "499 रुपये" as "₹499". */
function normalizeCurrency(phrase: Phrase): Phrase {
  const isCurrency = (index: number): boolean =>
    hasClass(phrase[index], 'currency') && !isInflectable(phrase, index);
  const isNumber = (index: number): boolean => phrase[index]?.kind === 'number';
  return phrase.flatMap((token, index) => {
    const isBesideAmount = isNumber(index - 1) || isNumber(index + 1) || isCurrency(index - 1);
    if (isCurrency(index) && isBesideAmount) {
      return [];
    }
    const isPrice =
      isNumber(index) && (isCurrency(index - 1) || (isCurrency(index + 1) && !isNumber(index + 2)));
    if (isPrice) {
      return [{ ...token, text: `₹${groupDigits(token.text)}`, hasSpaceBefore: true }];
    }
    return [token.text.startsWith('₹') ? { ...token, text: groupDigits(token.text) } : token];
  });
}

/** Separates "hotel+breakfast" and "250gm", and joins "50 %". */
function normalizeSpacing(phrase: Phrase): Phrase {
  return phrase.map((token, index) => {
    const [previous, next] = [phrase[index - 1], phrase[index + 1]];
    const isPlusBetweenWords =
      (token.key === '+' && previous?.kind === 'word' && next !== undefined) ||
      (previous?.key === '+' && phrase[index - 2]?.kind === 'word');
    const isUnit =
      previous?.kind === 'number' &&
      (hasTag(token, 'unit') || isMeridiem(token) || token.key === 'bhk') &&
      token.key.length > 1;
    const isAttached = token.key === '%' || token.key === ':';
    return {
      ...token,
      hasSpaceBefore: !isAttached && (token.hasSpaceBefore || isPlusBetweenWords || isUnit),
    };
  });
}

/** Lowers words typed in capitals. A short unknown one, such as "MRF", may be an abbreviation. */
function lowerCapitals(phrase: Phrase): Phrase {
  const isUppercase = ({ kind, text }: Token): boolean =>
    kind === 'word' && text === text.toUpperCase() && text !== text.toLowerCase();
  const isAllUppercase = phrase.every((token) => token.kind !== 'word' || isUppercase(token));
  return phrase.map((token) => {
    const { length } = token.text;
    const isKnown = token.tags.length > 0;
    const isWord = isAllUppercase
      ? length >= MIN_UPPERCASE_WORD_LENGTH || (isKnown && length > 1)
      : length > MAX_ACRONYM_LENGTH || (isKnown && length > MIN_UPPERCASE_WORD_LENGTH);
    return isUppercase(token) && isWord ? { ...token, text: token.text.toLowerCase() } : token;
  });
}

function isProperNoun(token: Token): boolean {
  const isAbbreviation = token.key.length <= MAX_DAY_ABBREVIATION_LENGTH;
  const isDay = hasId(token, 'calendar', [...WEEKDAYS, ...MONTHS]) && !isAbbreviation;
  return isDay || hasTag(token, 'occasion', 'language');
}

function tidyToken(locale: Locale, token: Token, previous?: Token, next?: Token): string {
  if (token.kind !== 'word' || !isLatin(token.text)) {
    return token.text;
  }
  if (isProperNoun(token)) {
    return toTitleCase(token.text);
  }
  if (previous?.kind === 'number' && isMeridiem(token)) {
    return token.key.toUpperCase();
  }
  // The "N" of "3N", the "GD" of "SSC GD" and the "min" of "10 min" have other meanings.
  const isCode =
    (previous && !token.hasSpaceBefore) ||
    /^[A-Z]{2,3}$/.test(token.text) ||
    (previous?.kind === 'number' && token.key === 'min' && next?.kind !== 'number');
  const spellings = isCode ? [] : listSpellings(locale, 'en', token.text);
  return token.text
    .split(' ')
    .map((word, index) => spellings[index] ?? word)
    .join(' ');
}

/** Normalizes the currency, spacing, letter case and abbreviations of the owner's words. */
export function tidyTokens(locale: Locale, phrase: Phrase): Phrase {
  const tokens = capitalizeNames(lowerCapitals(normalizeSpacing(normalizeCurrency(phrase))));
  return tokens.map((token, index) => ({
    ...token,
    text: tidyToken(locale, token, tokens[index - 1], tokens[index + 1]),
  }));
}
