import type { Interpretation } from './interpretPrompt';
import { findTerm } from './subject';
import { getSubjectKind } from './topics';

/** In tokens. */
const MAX_SUBJECT_END = 3;

/** Returns `interpretation` without its parts, so that a poster shows the owner's clauses whole. */
export function keepOwnerLines(interpretation: Interpretation): Interpretation {
  const { ownerLines, topic, offers, conditions, deals } = interpretation;
  const kind = getSubjectKind(topic);
  // Later goods may be a gift or an extra.
  const words = ownerLines
    .flatMap((line) => line.words)
    .slice(0, kind === 'product' ? MAX_SUBJECT_END : undefined);
  const isOnlyFigure = offers.length === 1 && conditions.length + deals.length === 0;
  return {
    ...interpretation,
    message: ownerLines,
    subject: findTerm(words, kind),
    subjectPredicate: [],
    saleTitle: [],
    offers: offers
      .filter(({ isMarked }) => isOnlyFigure && isMarked)
      .map((offer) => ({ ...offer, label: [], tail: [] })),
    deals: [],
    conditions: [],
    schedules: [],
    reopening: null,
    venue: [],
    items: [],
    remarks: [],
  };
}
