import type { Content } from './content/loadContent';
import { selectVariants, type Variant } from './selectVariants';

export function getMainArtworkId({ artworkSet: { slots }, heroId }: Variant): string | undefined {
  return heroId ?? slots.photo ?? slots.hero ?? slots.frame;
}

function looksAlike(first: Variant, second: Variant | undefined): boolean {
  return (
    second !== undefined &&
    (first.artworkSet.layoutId === second.artworkSet.layoutId ||
      getMainArtworkId(first) === getMainArtworkId(second))
  );
}

/**
 * Returns every variant, best first, except that a variant waits while it looks like the previous
 * one overall or the previous one of its category.
 */
export function listVariants(content: Content): Variant[] {
  const remaining = selectVariants(content).sort((first, second) => first.rank - second.rank);
  const ordered: Variant[] = [];
  const previousByCategory = new Map<string, Variant>();
  while (remaining.length > 0) {
    const index = remaining.findIndex(
      (variant) =>
        !looksAlike(variant, ordered.at(-1)) &&
        !looksAlike(variant, previousByCategory.get(variant.message.categoryId)),
    );
    for (const variant of remaining.splice(Math.max(index, 0), 1)) {
      ordered.push(variant);
      previousByCategory.set(variant.message.categoryId, variant);
    }
  }
  return ordered;
}
