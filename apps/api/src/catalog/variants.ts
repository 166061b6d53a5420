import type { Content } from './content/loadContent';
import { groupBy, interleave } from './lists';
import { findLeastSimilarIndex, separateLookalikes, type Appearance } from './lookalikes';
import { selectVariants, type Variant } from './selectVariants';
import type { StoryboardId } from './video/storyboards';

export type ListedVariant = Variant &
  Appearance & {
    /** Absent for a poster. */
    video?: { storyboardId: StoryboardId; durationSec: number };
  };

function getMainArtworkId({ artworkSet: { slots }, heroId }: Variant): string | null {
  return heroId ?? slots.photo ?? slots.hero ?? slots.frame ?? null;
}

function getContentType({ message }: Variant): string {
  return message.contentType;
}

/**
 * Messages of one content type prefer the same layouts, so their best variants would fill a page
 * with one. At each rank, a message takes its best variant that differs from the last two taken.
 * A set made for the message keeps its rank, and a variant only displaces one of its own tier.
 */
function rerankForVariety(variants: ListedVariant[]): ListedVariant[] {
  let queues = groupBy(variants, ({ message }) => message.id);
  const reranked: ListedVariant[] = [];
  for (let rank = 0; queues.length > 0; rank++) {
    for (const queue of queues) {
      const [best] = queue as [ListedVariant];
      const candidates = best.heroId ? queue.filter(({ tier }) => tier === best.tier) : [best];
      const variant = candidates[findLeastSimilarIndex(candidates, reranked.slice(-2))] ?? best;
      queue.splice(queue.indexOf(variant), 1);
      reranked.push({ ...variant, rank });
    }
    queues = queues.filter((queue) => queue.length > 0);
  }
  return reranked;
}

/** Lists every message's best variant, then its second best, and so on, mixing content types. */
function orderCategory(variants: ListedVariant[]): ListedVariant[] {
  const bestFirst = variants.toSorted(
    (first, second) => first.rank - second.rank || first.creditCost - second.creditCost,
  );
  return separateLookalikes(interleave(groupBy(bestFirst, getContentType)));
}

/** Returns every poster variant in list order: best first, with the categories mixed. */
export function listPosterVariants(content: Content): ListedVariant[] {
  const variants = selectVariants(content).map((variant) => ({
    ...variant,
    layoutId: variant.artworkSet.layoutId,
    mainArtworkId: getMainArtworkId(variant),
  }));
  const reranked = groupBy(variants, getContentType).flatMap(rerankForVariety);
  return interleave(groupBy(reranked, ({ message }) => message.categoryId).map(orderCategory));
}
