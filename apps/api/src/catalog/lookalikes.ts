/** The traits that make two posters look alike in a list. */
export type Appearance = { layoutId: string; mainArtworkId: string | null };

/** A shared layout weighs more, because some lists have one illustration but several layouts. */
const LAYOUT_WEIGHT = 2;
const ARTWORK_WEIGHT = 1;

function getSimilarity(first: Appearance | undefined, second: Appearance | undefined): number {
  if (!first || !second) {
    return 0;
  }
  const sharesArtwork =
    first.mainArtworkId !== null && first.mainArtworkId === second.mainArtworkId;
  return (
    (first.layoutId === second.layoutId ? LAYOUT_WEIGHT : 0) + (sharesArtwork ? ARTWORK_WEIGHT : 0)
  );
}

/** Returns the index of the first of `items` that least resembles `references`. */
export function findLeastSimilarIndex(
  items: Appearance[],
  references: (Appearance | undefined)[],
): number {
  let best = { index: 0, similarity: Infinity };
  for (let index = 0; index < items.length && best.similarity > 0; index++) {
    const similarity = references.reduce(
      (total, reference) => total + getSimilarity(reference, items[index]),
      0,
    );
    best = similarity < best.similarity ? { index, similarity } : best;
  }
  return best.index;
}

/** Returns the last index after 0 at which both neighbours of `item` are within `maxSimilarity`. */
function findGap(items: Appearance[], item: Appearance, maxSimilarity: number): number | null {
  const predecessorIndex = items.findLastIndex(
    (other, index) =>
      getSimilarity(other, item) <= maxSimilarity &&
      getSimilarity(item, items[index + 1]) <= maxSimilarity,
  );
  return predecessorIndex < 0 ? null : predecessorIndex + 1;
}

/**
 * Reorders `items` as little as needed for neighbours to differ in layout and artwork. `previous`
 * is the item shown before them; without it, the first item stays first.
 */
export function separateLookalikes<Item extends Appearance>(
  items: Item[],
  previous?: Appearance,
): Item[] {
  const remaining = [...items];
  const ordered: Item[] = [];
  while (remaining.length > 0) {
    const lastItem = ordered.at(-1) ?? previous;
    const [item] = remaining.splice(findLeastSimilarIndex(remaining, [lastItem]), 1) as [Item];
    // If every remaining item resembles the last one, this one moves back to a gap where it fits.
    const index = findGap(ordered, item, 0) ?? findGap(ordered, item, ARTWORK_WEIGHT);
    ordered.splice(index ?? ordered.length, 0, item);
  }
  return ordered;
}
