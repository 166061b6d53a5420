import type { Content } from './content/loadContent';
import type { ListedVariant } from './variants';

/** An occasion's main illustration on the background of one of its posters. */
export type Thumbnail = { artworkId: string; backdropId: string | null; paletteId: string };

/** Takes the best variant of each occasion's greeting that shows its first hero. */
export function selectThumbnails(
  content: Content,
  variants: ListedVariant[],
): Map<string, Thumbnail> {
  function getPenalty({ mainArtworkId, heroId, message, rank }: ListedVariant): number {
    const isHero = mainArtworkId !== null && content.artwork[mainArtworkId]?.kind === 'hero';
    const isGreeting = message.contentType === 'festival-greeting';
    // A set made for the message has its own hero, which ranks first.
    const heroIndex = heroId ? message.heroIds.indexOf(heroId) : -1;
    return (isHero ? 0 : 1000) + (isGreeting ? 0 : 100) + 10 * heroIndex + rank;
  }

  const thumbnails = new Map<string, Thumbnail>();
  const bestFirst = variants.toSorted((first, second) => getPenalty(first) - getPenalty(second));
  for (const { message, mainArtworkId, artworkSet, paletteId } of bestFirst) {
    if (message.occasionId && mainArtworkId && !thumbnails.has(message.occasionId)) {
      const backdropId = artworkSet.slots.backdrop ?? null;
      thumbnails.set(message.occasionId, { artworkId: mainArtworkId, backdropId, paletteId });
    }
  }
  return thumbnails;
}
