import { countWords } from './remainders';
import {
  findTag,
  hasClass,
  hasLeadingClass,
  hasTag,
  hasTrailingClass,
  listSpans,
  type Phrase,
} from './tokens';
import { getSubjectKind, type PosterTopic } from './topics';
import type { TermKind } from './vocabularySchema';

const MAX_SUBJECT_WORD_COUNT = 8;

/** False for "भाड़े पर भी मिलेगा", which adds to goods that another phrase names. */
function isListing(phrase: Phrase): boolean {
  return (
    phrase.some((word) => hasClass(word, 'listing')) && !hasTrailingClass(phrase[0], 'listing')
  );
}

/** Returns the goods, job or event of a long phrase, if it names only one: "suit stitching". */
export function findTerm(phrase: Phrase, kind: TermKind): Phrase {
  const spans = listSpans(phrase, (word) => hasTag(word, kind) && !hasTag(word, 'topic'));
  const [span] = spans;
  if (!span || spans.length > 1) {
    return [];
  }
  const words = phrase.slice(span.start, span.end);
  const isCounted = kind === 'product' && phrase[span.start - 1]?.kind === 'number';
  return !isCounted && (words.length > 1 || findTag(words[0], kind)?.isName) ? words : [];
}

/** False for perks and for restrictions: "only for families", "valid at all branches". */
function canBeSubject(phrase: Phrase, isFirst: boolean): boolean {
  const [first, second] = phrase;
  const restrictsOffer = hasClass(first, 'only') && (!isFirst || hasClass(second, 'preposition'));
  const restrictsLocation = hasClass(first, 'valid') && second?.key === 'at';
  const isRemark = phrase.some((word) => hasTag(word, 'perk') || hasClass(word, 'restriction'));
  return (
    countWords(phrase) <= MAX_SUBJECT_WORD_COUNT &&
    !restrictsOffer &&
    !restrictsLocation &&
    !isRemark
  );
}

export function findSubject(
  phrases: Phrase[],
  topic: PosterTopic,
  needsTerm: boolean,
): Phrase | undefined {
  const candidates = phrases.filter((phrase, index) => canBeSubject(phrase, index === 0));
  const [first] = candidates;
  const isFirstPlain =
    first !== undefined && first === phrases[0] && !hasLeadingClass(first[0], 'connector');
  // The goods come first, and later ones are extras: "PG for girls, with food".
  const isFirstGoods = isFirstPlain && getSubjectKind(topic) === 'product';
  return (
    candidates.find(isListing) ??
    candidates.find(
      (phrase) =>
        (phrase === first || !isFirstGoods || phrase[0]?.key === 'on') &&
        phrase.some((word) => hasTag(word, getSubjectKind(topic))),
    ) ??
    (isFirstPlain && !needsTerm ? first : undefined)
  );
}
