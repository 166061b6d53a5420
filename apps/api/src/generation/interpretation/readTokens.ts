import type { LanguageCode } from '@toran/design';
import { removeUnlikelyLanguages, resolveHomographs, resolveLatinHomographs } from './homographs';
import type { Lexicon } from './lexicon';
import { untagNegatedCues } from './negatedCues';
import { scanTokens } from './scanTokens';
import { hasClass, hasTag, isUnknownWord, type Token } from './tokens';

const BOUNDED_CLASSES = ['currency', 'percent', 'oClock', 'ordinal'];

/** The full stops of "Rs. 499", "Dr. K. Rao" and "Jan. 5" end no clause. */
function isAbbreviationMark(token: Token, previous?: Token, next?: Token): boolean {
  if (token.text !== '.' || previous?.kind !== 'word') {
    return false;
  }
  const isBeforeNumber = next?.kind === 'number' || next?.kind === 'phone';
  const isShort = previous.key.length <= 4;
  return (
    hasClass(previous, 'titleBefore') ||
    (/^[a-z]$/.test(previous.key) && previous.hasSpaceBefore) ||
    (isBeforeNumber && hasClass(previous, 'currency', 'call', 'numbering')) ||
    ['opp', 'nr'].includes(previous.key) ||
    (isBeforeNumber && isShort && hasTag(previous, 'calendar'))
  );
}

/** A dash between spaces separates clauses, unless it leads to a figure: "Idli - 30". */
function isClauseDash(token: Token, previous?: Token, next?: Token): boolean {
  const isBeforeWord = next?.kind === 'word' && next.hasSpaceBefore && !hasClass(next, 'currency');
  const isRange = hasTag(previous, 'calendar') && hasTag(next, 'calendar');
  return token.key === '-' && token.hasSpaceBefore && isBeforeWord && !isRange;
}

/** A colon ends a heading, but not the label of a value: "Venue: Town Hall". */
function isClauseColon(token: Token, previous?: Token, next?: Token, earlier?: Token): boolean {
  const isLabel =
    hasClass(previous, 'venue', 'call', 'whatsapp', 'price', 'salary') ||
    (earlier?.kind === 'break' && isUnknownWord(previous));
  const isValue =
    next?.kind !== 'word' || hasClass(next, 'currency', 'titleBefore') || hasTag(next, 'calendar');
  return token.key === ':' && !isLabel && !isValue;
}

/** Dictation has no punctuation, and starts its next clause with "and also". */
function isSpokenBreak(token: Token, previous?: Token, next?: Token): boolean {
  return (
    (token.key === 'and' && next?.key === 'also') ||
    (token.key === 'also' && previous?.key === 'and')
  );
}

/** Reads the case ending of a day, a time or an amount. */
function addBound({ vocabularies }: Lexicon, token: Token): Token {
  const languages = token.tags
    .filter(
      ({ section, id }) => ['calendar', 'unit'].includes(section) || BOUNDED_CLASSES.includes(id),
    )
    .map(({ language }) => language);
  const bound = (['from', 'until'] as const).find((id) =>
    languages
      .flatMap((language) => vocabularies[language].boundSuffixes[id])
      .some((suffix) => token.text.endsWith(suffix)),
  );
  return bound ? { ...token, bound } : token;
}

/** Returns the tokens of `prompt`, each with its meanings in every language. */
export function readTokens(lexicon: Lexicon, prompt: string, language?: LanguageCode): Token[] {
  const taggedTokens = lexicon.matcher
    .tagTokens(scanTokens(prompt))
    .map((token) => addBound(lexicon, token));
  const tokens = untagNegatedCues(
    resolveHomographs(
      resolveLatinHomographs(lexicon, removeUnlikelyLanguages(taggedTokens, language), language),
    ),
  );
  return tokens.flatMap((token, index): Token[] => {
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    if (isAbbreviationMark(token, previous, next)) {
      if (previous && !hasClass(previous, 'currency')) {
        previous.text += token.text;
      }
      return [];
    }
    // The letters of "3N/4D", "5G" and "7 am" are no words.
    const isNumberSuffix =
      previous?.kind === 'number' && (!token.hasSpaceBefore || token.key === 'am');
    if (isNumberSuffix && hasClass(token, 'and', 'connector')) {
      return [{ ...token, tags: token.tags.filter(({ section }) => section === 'unit') }];
    }
    const isBreak = [isClauseDash, isClauseColon, isSpokenBreak].some((isMatch) =>
      isMatch(token, previous, next, tokens[index - 2]),
    );
    return [isBreak ? { ...token, kind: 'break' } : token];
  });
}
