import { getRecord, type Content } from './content/loadContent';
import type { ArtworkSet, Message } from './content/schemas';

/** A message in one artwork set and palette, before language and aspect multiply it. */
export type Variant = {
  message: Message;
  artworkSet: ArtworkSet;
  paletteId: string;
  /** 0 for the best variant of its message. */
  rank: number;
};

export function getMainArtworkId({ slots }: ArtworkSet): string | undefined {
  return slots.photo ?? slots.hero ?? slots.frame;
}

function looksAlike(first: Variant, second: Variant | undefined): boolean {
  return (
    second !== undefined &&
    (first.artworkSet.layoutId === second.artworkSet.layoutId ||
      getMainArtworkId(first.artworkSet) === getMainArtworkId(second.artworkSet))
  );
}

function listMessageVariants(content: Content, message: Message): Variant[] {
  return message.artworkSetIds.flatMap((artworkSetId, setIndex) => {
    const artworkSet = getRecord(content.artworkSets, artworkSetId, 'artwork set');
    return artworkSet.paletteIds.map((paletteId, paletteIndex) => ({
      message,
      artworkSet,
      paletteId,
      rank: paletteIndex * message.artworkSetIds.length + setIndex,
    }));
  });
}

/**
 * Returns every variant, best first, except that a variant waits while it looks like the previous
 * one overall or the previous one of its category.
 */
export function listVariants(content: Content): Variant[] {
  const remaining = Object.values(content.messages)
    .flatMap((message) => listMessageVariants(content, message))
    .sort((first, second) => first.rank - second.rank);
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
