import type { DesignDocument } from '@toran/design';
import type { Candidate } from './candidates';
import { FLOW_LAYOUTS } from './flow';
import type { Look } from './look';

export type Draft = Candidate & { document: DesignDocument };

export type SelectionDependencies = {
  compose: (look: Look) => DesignDocument;
  /** How well the layout of `look` sets the brief's text. */
  scoreLayout: (look: Look) => number;
  countFaults: (document: DesignDocument) => Promise<number>;
  /** False for the look of a catalog template, or of an earlier result. */
  isNew: (look: Look) => boolean;
};

/** The layouts that are composed and compared for one result. */
const MAX_SCORED_LAYOUT_COUNT = 10;
const MAX_CHECK_COUNT = 4;

/** Returns the first of `ranked` in each layout whose look `isAllowed`. */
function listBestPerLayout(ranked: Candidate[], isAllowed: (look: Look) => boolean): Candidate[] {
  const bestByLayout = new Map<string, Candidate>();
  for (const candidate of ranked) {
    if (!bestByLayout.has(candidate.look.layoutId) && isAllowed(candidate.look)) {
      bestByLayout.set(candidate.look.layoutId, candidate);
    }
  }
  return [...bestByLayout.values()];
}

/** Without ornaments, a flow layout has only its palette's background behind the text. */
function removeOrnaments(candidate: Candidate): Candidate {
  const { backdrop, header, ...slots } = candidate.look.slots;
  return { ...candidate, look: { ...candidate.look, slots, hasRays: false } };
}

/** Yields candidates in the order in which to check them, and ranks each group only when reached. */
function* generateCheckOrder(
  ranked: Candidate[],
  { scoreLayout, isNew }: SelectionDependencies,
): Generator<Candidate> {
  const rankLayouts = (candidates: Candidate[], isAllowed: (look: Look) => boolean): Candidate[] =>
    listBestPerLayout(candidates, isAllowed)
      .slice(0, MAX_SCORED_LAYOUT_COUNT)
      .map((candidate) => ({ ...candidate, score: candidate.score + scoreLayout(candidate.look) }))
      .sort((first, second) => second.score - first.score);

  yield* rankLayouts(ranked, isNew).slice(0, MAX_CHECK_COUNT);
  const plainCandidates = ranked
    .filter(({ look }) => look.layoutId in FLOW_LAYOUTS)
    .map(removeOrnaments);
  yield* rankLayouts(plainCandidates, isNew);
  // A user who has received every combination still gets a result.
  yield* rankLayouts(plainCandidates, () => true);
}

/** Returns the best draft that passes the quality check, or else the one with the fewest faults. */
export async function selectPoster(
  ranked: Candidate[],
  dependencies: SelectionDependencies,
): Promise<Draft> {
  let best: { draft: Draft; faultCount: number } | null = null;
  for (const candidate of generateCheckOrder(ranked, dependencies)) {
    const draft = { ...candidate, document: dependencies.compose(candidate.look) };
    const faultCount = await dependencies.countFaults(draft.document);
    if (faultCount === 0) {
      return draft;
    }
    if (!best || faultCount < best.faultCount) {
      best = { draft, faultCount };
    }
  }
  if (!best) {
    throw new Error(`None of ${ranked.length} candidates has a flow layout`);
  }
  return best.draft;
}
