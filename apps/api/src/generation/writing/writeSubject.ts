import type { Interpretation } from '../interpretation/interpretPrompt';
import { countWords } from '../interpretation/remainders';
import { findTerm } from '../interpretation/subject';
import {
  findTag,
  hasClass,
  hasLeadingClass,
  hasTag,
  hasTopic,
  isContent,
  type Phrase,
} from '../interpretation/tokens';
import { getSubjectKind } from '../interpretation/topics';
import { isLatin } from '../interpretation/wordIndex';
import { capitalize, toTitleCase } from './letterCase';
import { fillPattern, getName, type Locale } from './locale';
import { isInPosterScript } from './translateTokens';
import { writePhrase } from './writePhrase';

export type SubjectCopy = {
  /** The goods, job or event, as a headline names it. */
  subject?: string;
  /** The subject as a line of its own: "On all sarees". */
  subjectLine?: string;
  /** True if `subjectLine` says more than `subject`. */
  hasLongerLine: boolean;
  /** What `subjectLine` adds after `subject`: the "For women" of "Yoga classes for women". */
  subjectTail?: string;
};

/** In characters. */
const MAX_NAME_LENGTH = 26;
const MAX_EVENT_NAME_LENGTH = 44;
const MAX_NAME_WORD_COUNT = 4;
const MAX_UNKNOWN_NAME_WORD_COUNT = 3;

function trimToContent(phrase: Phrase): Phrase {
  return phrase.slice(
    Math.max(phrase.findIndex(isContent), 0),
    phrase.findLastIndex((word) => isContent(word) || word.key === ')') + 1,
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

function isNounPhrase(phrase: Phrase): boolean {
  return phrase.every((word) => {
    const isPart = isContent(word) || word.kind === 'symbol' || hasClass(word, 'and');
    return (
      isPart &&
      !hasClass(word, 'free', 'new', 'price', 'negation', 'listing', 'buy', 'clauseEnd') &&
      !hasTopic(word, 'offer', 'rates')
    );
  });
}

/** Returns the words of `phrase` that a headline can name. */
function selectName(
  locale: Locale,
  phrase: Phrase,
  { topic, subject, subjectPredicate }: Interpretation,
): Phrase {
  const hasPostposition = hasClass(subject.at(-1), 'postposition');
  const kind = getSubjectKind(topic);
  const prepositionIndex = phrase.findIndex(
    (word) => hasClass(word, 'preposition') || word.key === 'to',
  );
  const head = prepositionIndex > 0 ? phrase.slice(0, prepositionIndex) : phrase;
  if (topic === 'event') {
    // Words that need their verb are no name: "all students" are invited.
    if (subjectPredicate.length > 0 && !phrase.some((word) => hasTag(word, kind))) {
      return [];
    }
    return (
      [phrase, head].find((name) => writePhrase(locale, name).length <= MAX_EVENT_NAME_LENGTH) ?? []
    );
  }
  function isName(name: Phrase): boolean {
    const text = writePhrase(locale, name);
    const hasTerm = name.some((word) => hasTag(word, kind));
    // An unknown last word in an Indian script may carry a case ending.
    const term = findTag(name.at(-1), kind);
    const isUninflected =
      (term !== undefined && (term.isName || !hasPostposition)) ||
      isLatin(text) ||
      topic === 'special';
    const isShort =
      text.length <= MAX_NAME_LENGTH &&
      countWords(name) <= (hasTerm ? MAX_NAME_WORD_COUNT : MAX_UNKNOWN_NAME_WORD_COUNT);
    const isUnknownName =
      name === phrase && topic !== 'hiring' && name.some((word) => word.kind === 'word');
    return isShort && isUninflected && isNounPhrase(name) && (hasTerm || isUnknownName);
  }
  return [phrase, head, findTerm(phrase, kind)].find(isName) ?? [];
}

/** Writes what a discount applies to, in the poster's language, if `phrase` has "on" or "all". */
function writeScope(locale: Locale, phrase: Phrase, core: Phrase): string | undefined {
  const hasAll = phrase.some((word) => hasClass(word, 'all'));
  const hasOn = phrase[0]?.key === 'on' || hasClass(phrase.at(-1), 'postposition');
  if (core.length === 0) {
    return hasAll ? locale.phrasing.patterns.onEverything : undefined;
  }
  const needsOwnWords =
    isInPosterScript(locale, phrase) ||
    phrase.some(({ key }) => key === 'any' || key === 'every') ||
    core.some((word) => hasClass(word, 'all'));
  const hasProduct = core.some((word) => hasTag(word, 'product'));
  if (needsOwnWords || !hasProduct || !(hasAll || hasOn)) {
    return undefined;
  }
  const product = writePhrase(locale, core);
  // A line of English stays in one language.
  return locale.language !== 'en' && isLatin(product) && hasLeadingClass(phrase[0], 'preposition')
    ? undefined
    : fillPattern(locale, hasAll ? 'onAllProducts' : 'onProduct', { product });
}

export function writeSubject(locale: Locale, interpretation: Interpretation): SubjectCopy {
  const { subject, subjectPredicate, offers, deals } = interpretation;
  const core = trimToContent(subject);
  const name = selectName(locale, core, interpretation);
  const isDiscounted = deals.length > 0 || offers.some(({ role }) => role === 'discount');
  const scope = isDiscounted ? writeScope(locale, subject, core) : undefined;
  // "Offer on All Sarees" needs no line that repeats it.
  const allWord = subject.find((word) => hasClass(word, 'all'));
  const namesAll =
    isDiscounted &&
    locale.language === 'en' &&
    allWord?.key === 'all' &&
    name.length === core.length &&
    name.length > 0;
  const hasScope =
    (allWord !== undefined && !namesAll) || subject.some((word) => hasClass(word, 'only'));
  const tail = name[0] === core[0] && !hasScope ? core.slice(name.length) : [];
  return {
    subjectTail: hasClass(tail[0], 'preposition')
      ? capitalize(writePhrase(locale, tail))
      : undefined,
    subject:
      toTitleCase(writeUninflected(locale, namesAll ? [allWord, ...name] : name)) || undefined,
    subjectLine:
      capitalize(scope ?? writePhrase(locale, [...subject, ...subjectPredicate])) || undefined,
    hasLongerLine: name.length < core.length || hasScope,
  };
}
