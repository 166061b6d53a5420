import type { Interpretation } from '../interpretation/interpretPrompt';
import { countWords } from '../interpretation/remainders';
import {
  findTag,
  hasClass,
  hasTag,
  isContent,
  listSpans,
  type Phrase,
} from '../interpretation/tokens';
import { getSubjectKind } from '../interpretation/topics';
import { isLatin } from '../interpretation/wordIndex';
import { capitalize, toTitleCase } from './letterCase';
import { fillPattern, getName, type Locale } from './locale';
import { isInPosterScript, writePhrase } from './writePhrase';

export type SubjectCopy = {
  /** The goods, job or event, as a headline names it. */
  subject?: string;
  /** The subject as a line of its own: "On all sarees". */
  subjectLine?: string;
  /** True if `subjectLine` says more than `subject`. */
  hasLongerLine: boolean;
};

/** In characters. */
const MAX_NAME_LENGTH = 26;
const MAX_EVENT_NAME_LENGTH = 44;
const MAX_NAME_WORD_COUNT = 4;

function trimToContent(phrase: Phrase): Phrase {
  return phrase.slice(
    Math.max(phrase.findIndex(isContent), 0),
    phrase.findLastIndex(isContent) + 1,
  );
}

/** Drops the case ending of the last word, which would not suit a pattern: "साड़ियों" is "साड़ी". */
function writeUninflected(locale: Locale, phrase: Phrase): string {
  const last = phrase.at(-1);
  const term = findTag(last, 'product', 'role', 'event');
  return last && term?.isName && isInPosterScript(locale, phrase)
    ? writePhrase(locale, phrase.with(-1, { ...last, text: getName(locale, 'terms', term.id) }))
    : writePhrase(locale, phrase);
}

/** Returns the words of `phrase` that a headline can name: all of them, or else only the goods. */
function selectName(locale: Locale, phrase: Phrase, { topic }: Interpretation): Phrase {
  const kind = getSubjectKind(topic);
  const text = writePhrase(locale, phrase);
  if (topic === 'event') {
    return text.length <= MAX_EVENT_NAME_LENGTH ? phrase : [];
  }
  const isShort = text.length <= MAX_NAME_LENGTH && countWords(phrase) <= MAX_NAME_WORD_COUNT;
  const isNoun = phrase.every(
    (word) =>
      (isContent(word) || word.kind === 'symbol' || hasClass(word, 'and')) &&
      !hasClass(word, 'free', 'new', 'price') &&
      !hasTag(word, 'topic'),
  );
  // An unknown word in an Indian script may be inflected, unless it stands alone before a price.
  const isUninflected =
    hasTag(phrase.at(-1), kind) || isLatin(text) || topic === 'special' || topic === 'showcase';
  if (isShort && isNoun && isUninflected) {
    return phrase;
  }
  const goods = listSpans(phrase, (word) => hasTag(word, kind) && !hasTag(word, 'topic')).map(
    ({ start, end }) => phrase.slice(start, end),
  );
  const [onlyGoods = []] = goods.length === 1 ? goods : [];
  return writePhrase(locale, onlyGoods).length <= MAX_NAME_LENGTH &&
    onlyGoods.some((word) => findTag(word, kind)?.isName)
    ? onlyGoods
    : [];
}

/** Writes what a discount applies to, in the poster's language, if `phrase` has "on" or "all". */
function writeScope(locale: Locale, phrase: Phrase, core: Phrase): string | undefined {
  const hasAll = phrase.some((word) => hasClass(word, 'all'));
  const hasOn = phrase[0]?.key === 'on' || hasClass(phrase.at(-1), 'postposition');
  if (core.length === 0) {
    return hasAll ? locale.phrasing.patterns.onEverything : undefined;
  }
  if (
    isInPosterScript(locale, phrase) ||
    (!hasAll && !hasOn) ||
    !core.some((word) => hasTag(word, 'product'))
  ) {
    return undefined;
  }
  return fillPattern(locale, hasAll ? 'onAllProducts' : 'onProduct', {
    product: writePhrase(locale, core),
  });
}

export function writeSubject(locale: Locale, interpretation: Interpretation): SubjectCopy {
  const { subject, offers, deals } = interpretation;
  const core = trimToContent(subject);
  const name = selectName(locale, core, interpretation);
  const isDiscounted = deals.length > 0 || offers.some(({ role }) => role === 'discount');
  const scope = isDiscounted ? writeScope(locale, subject, core) : undefined;
  return {
    subject: toTitleCase(writeUninflected(locale, name)) || undefined,
    subjectLine: capitalize(scope ?? writePhrase(locale, subject)) || undefined,
    hasLongerLine:
      name.length < core.length || subject.some((word) => hasClass(word, 'all', 'only')),
  };
}
