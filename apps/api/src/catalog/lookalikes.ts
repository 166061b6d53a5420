/** The traits that make two posters look alike in a list. */
export type Appearance = { layoutId: string; mainArtworkId: string | null };

/** A shared layout weighs more, because some lists have one illustration but several layouts. */
function getSimilarity(first: Appearance | undefined, second: Appearance | undefined): number {
  if (!first || !second) {
    return 0;
  }
  const sharesArtwork =
    first.mainArtworkId !== null && first.mainArtworkId === second.mainArtworkId;
  return 2 * Number(first.layoutId === second.layoutId) + Number(sharesArtwork);
}

function findLeastSimilarIndex(items: Appearance[], reference: Appearance | undefined): number {
  let best = { index: 0, similarity: Infinity };
  for (let index = 0; index < items.length && best.similarity > 0; index++) {
    const similarity = getSimilarity(reference, items[index]);
    best = similarity < best.similarity ? { index, similarity } : best;
  }
  return best.index;
}

/**
 * Swaps each item that resembles its predecessor with the nearest earlier one for which that is an
 * improvement. Insertion cannot help in a list that alternates between two illustrations.
 */
function swapLookalikes(items: Appearance[]): void {
  function getCostAt(index: number, item: Appearance): number {
    return getSimilarity(items[index - 1], item) + getSimilarity(item, items[index + 1]);
  }

  items.forEach((item, index) => {
    if (getSimilarity(items[index - 1], item) === 0) {
      return;
    }
    const otherIndex = items.findLastIndex(
      (other, candidate) =>
        candidate > 0 &&
        candidate < index - 1 &&
        getCostAt(candidate, item) + getCostAt(index, other) <
          getCostAt(candidate, other) + getCostAt(index, item),
    );
    const other = items[otherIndex];
    if (other) {
      [items[otherIndex], items[index]] = [item, other];
    }
  });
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
    const [item] = remaining.splice(findLeastSimilarIndex(remaining, lastItem), 1) as [Item];
    // If every remaining item resembles the last one, this one moves back to a gap where it fits.
    const predecessorIndex = ordered.findLastIndex(
      (other, index) => getSimilarity(other, item) + getSimilarity(item, ordered[index + 1]) === 0,
    );
    ordered.splice(predecessorIndex < 0 ? ordered.length : predecessorIndex + 1, 0, item);
  }
  swapLookalikes(ordered);
  return ordered;
}
