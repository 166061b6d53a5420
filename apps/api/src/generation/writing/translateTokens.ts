import {
  findTag,
  getNumber,
  hasId,
  hasTag,
  isUnknownWord,
  type Phrase,
  type Token,
} from '../interpretation/tokens';
import { DURATION_UNITS } from '../interpretation/vocabularySchema';
import { isLatin } from '../interpretation/wordIndex';
import { getName, getOccasionName, listSpellings, type Locale } from './locale';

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

/** True if the owner typed every word of `phrase` in the poster's own Indian script. */
export function isInPosterScript(locale: Locale, phrase: Phrase): boolean {
  return (
    locale.language !== 'en' &&
    phrase.every((token) => token.kind !== 'word' || isInLanguage(locale, token))
  );
}

function translateToken(
  locale: Locale,
  token: Token,
  previous: Token | undefined,
): string | undefined {
  const term = findTag(token, 'product', 'role', 'event');
  const perk = findTag(token, 'perk');
  const unit = findTag(token, 'unit');
  const day = findTag(token, 'calendar');
  const occasion = findTag(token, 'occasion');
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

/** True for the "G" of "5G", and on an English poster for the "sona" of "sona masoori". */
function isPartOfName({ language }: Locale, tokens: Phrase, index: number): boolean {
  const [previous, token, next] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const isCode = previous?.kind === 'number' && /^[A-Z]$/.test(token?.text ?? '');
  const isBesideUnknownWord = isUnknownWord(previous) || isUnknownWord(next);
  const isLatinProduct = hasTag(token, 'product') && isLatin(token?.text ?? '');
  return isCode || (language === 'en' && isLatinProduct && isBesideUnknownWord);
}

/** A token without a counterpart in the poster's language gets an empty `text`. */
export function translateTokens(locale: Locale, tokens: Phrase): Phrase {
  return tokens.map((token, index) => {
    const text = isPartOfName(locale, tokens, index)
      ? token.text
      : translateToken(locale, token, tokens[index - 1]);
    const isDetached = text !== token.text && tokens[index - 1]?.kind === 'number';
    return { ...token, text: text ?? '', hasSpaceBefore: token.hasSpaceBefore || isDetached };
  });
}
