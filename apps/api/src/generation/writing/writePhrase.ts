import { toWordKey } from '../interpretation/scanTokens';
import {
  findTag,
  getNumber,
  hasClass,
  hasId,
  hasTag,
  isUnknownWord,
  joinTokens,
  type Phrase,
  type Token,
} from '../interpretation/tokens';
import { DURATION_UNITS, MONTHS, WEEKDAYS } from '../interpretation/vocabularySchema';
import { isLatin } from '../interpretation/wordIndex';
import { capitalizeNames } from './capitalizeNames';
import { groupDigits } from './groupDigits';
import { toTitleCase } from './letterCase';
import { getName, getOccasionName, type Locale } from './locale';

const MIN_SHOUTED_LENGTH = 4;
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
    if (
      isCurrency(index) &&
      (isNumber(index - 1) || isNumber(index + 1) || isCurrency(index - 1))
    ) {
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
      (hasTag(token, 'unit') || /^([ap]m|bhk)$/.test(token.key)) &&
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
  const isShouted = phrase.every((token) => token.kind !== 'word' || isUppercase(token));
  return phrase.map((token) => {
    const isWord =
      (token.text.length > MIN_SHOUTED_LENGTH &&
        (isShouted || token.tags.length > 0 || token.text.length > MAX_ACRONYM_LENGTH)) ||
      (isShouted &&
        (token.text.length === MIN_SHOUTED_LENGTH ||
          (token.tags.length > 0 && token.text.length > 1)));
    return isUppercase(token) && isWord ? { ...token, text: token.text.toLowerCase() } : token;
  });
}

/** Returns the words of `text` as `language` spells them, or undefined for a word that it lacks. */
function listSpellings(
  { lexicon }: Locale,
  language: Locale['language'],
  text: string,
): (string | undefined)[] {
  return text.split(' ').map((word) => lexicon.spellings.get(language)?.get(toWordKey(word)));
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
  if (previous?.kind === 'number' && /^[ap]m$/.test(token.key)) {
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

function isInLanguage(locale: Locale, token: Token): boolean {
  if (locale.language === 'en') {
    return (
      isLatin(token.text) &&
      (token.tags.length === 0 || token.tags.some(({ language }) => language === 'en'))
    );
  }
  const script = getName(locale, 'calendar', 'today').codePointAt(0) ?? 0;
  // Each Indian script has a Unicode block of 128 characters, and Arabic one of 256.
  const blockSize = locale.language === 'ur' ? 256 : 128;
  return (
    Math.floor((token.text.codePointAt(0) ?? 0) / blockSize) === Math.floor(script / blockSize)
  );
}

function translateToken(
  locale: Locale,
  token: Token,
  previous: Token | undefined,
): string | undefined {
  const term = findTag(token, 'product', 'role', 'event');
  const [perk, unit, day, occasion] = (['perk', 'unit', 'calendar', 'occasion'] as const).map(
    (section) => findTag(token, section),
  );
  if (token.kind !== 'word' || isInLanguage(locale, token)) {
    return token.text;
  }
  // A Latin spelling keeps the owner's own word and its case ending, unlike a term's name.
  const spellings = listSpellings(locale, locale.language, token.text);
  if (!perk && spellings.every(Boolean)) {
    return spellings.join(' ');
  }
  const termId = perk?.id ?? (term?.isName ? term.id : undefined);
  if (termId !== undefined) {
    // An English name is listed as a headline writes it.
    return getName(locale, 'terms', termId).replace(/\p{Lu}(?=\p{Ll})/gu, (letter) =>
      letter.toLowerCase(),
    );
  }
  if (occasion?.isName) {
    return getOccasionName(locale, occasion.id);
  }
  if (day) {
    return getName(locale, 'calendar', day.id);
  }
  const isPlural =
    locale.language === 'en' &&
    hasId(token, 'unit', DURATION_UNITS) &&
    Number(getNumber(previous)) > 1;
  return unit && `${getName(locale, 'units', unit.id)}${isPlural ? 's' : ''}`;
}

/** True if the owner typed every word of `phrase` in the poster's own Indian script. */
export function isInPosterScript(locale: Locale, phrase: Phrase): boolean {
  return (
    locale.language !== 'en' &&
    phrase.every((token) => token.kind !== 'word' || isInLanguage(locale, token))
  );
}

function tidyTokens(locale: Locale, phrase: Phrase): Phrase {
  return capitalizeNames(lowerCapitals(normalizeSpacing(normalizeCurrency(phrase)))).map(
    (token, index, tokens) => ({
      ...token,
      text: tidyToken(locale, token, tokens[index - 1], tokens[index + 1]),
    }),
  );
}

/** True for the "G" of "5G", and on an English poster for the "sona" of "sona masoori". */
function isPartOfName({ language }: Locale, tokens: Phrase, index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const isCode = previous?.kind === 'number' && /^[A-Z]$/.test(token?.text ?? '');
  const isBesideUnknownWord = isUnknownWord(previous) || isUnknownWord(next);
  return (
    isCode ||
    (language === 'en' &&
      hasTag(token, 'product') &&
      isLatin(token?.text ?? '') &&
      isBesideUnknownWord)
  );
}

function translateTokens(locale: Locale, tokens: Phrase): Phrase {
  return tokens.map((token, index) => {
    const text = isPartOfName(locale, tokens, index)
      ? token.text
      : translateToken(locale, token, tokens[index - 1]);
    const isDetached = text !== token.text && tokens[index - 1]?.kind === 'number';
    return { ...token, text: text ?? '', hasSpaceBefore: token.hasSpaceBefore || isDetached };
  });
}

/**
 * Returns `phrases` in the poster's language if every word of them has a counterpart there, and
 * otherwise in the owner's words, tidied.
 */
export function writePhrases(locale: Locale, phrases: Phrase[]): string[] {
  const tidyPhrases = phrases.map((phrase) => tidyTokens(locale, phrase));
  const translations = tidyPhrases.map((tokens) => translateTokens(locale, tokens));
  const isComplete = translations.flat().every(({ text }) => text);
  return (isComplete ? translations : tidyPhrases).map(joinTokens);
}

export function writePhrase(locale: Locale, phrase: Phrase): string {
  return writePhrases(locale, [phrase]).join('');
}
