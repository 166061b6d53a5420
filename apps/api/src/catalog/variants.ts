import type { Content } from './content/loadContent';
import { separateLookalikes, type Appearance } from './lookalikes';
import { selectVariants, type Variant } from './selectVariants';

export type ListedVariant = Variant & Appearance;

function getMainArtworkId({ artworkSet: { slots }, heroId }: Variant): string | null {
  return heroId ?? slots.photo ?? slots.hero ?? slots.frame ?? null;
}

function groupBy<Item>(items: Item[], getKey: (item: Item) => string): Item[][] {
  const groups = new Map<string, Item[]>();
  for (const item of items) {
    const group = groups.get(getKey(item)) ?? [];
    group.push(item);
    groups.set(getKey(item), group);
  }
  return [...groups.values()];
}

/** Merges `lists` so that each is spread evenly over the result, in its own order. */
export function interleave<Item>(lists: Item[][]): Item[] {
  return lists
    .flatMap((list, listIndex) =>
      list.map((item, index) => ({
        item,
        position: (index + listIndex / lists.length) / list.length,
      })),
    )
    .sort((first, second) => first.position - second.position)
    .map(({ item }) => item);
}

/** Lists every message's best variant, then its second best, and so on, mixing content types. */
function orderCategory(variants: ListedVariant[]): ListedVariant[] {
  const bestFirst = variants.toSorted(
    (first, second) => first.rank - second.rank || first.creditCost - second.creditCost,
  );
  const contentTypeLists = groupBy(bestFirst, ({ message }) => message.contentType);
  return separateLookalikes(interleave(contentTypeLists.map((list) => separateLookalikes(list))));
}

/** Returns every variant in list order: best first, with the categories mixed. */
export function listVariants(content: Content): ListedVariant[] {
  const variants = selectVariants(content).map((variant) => ({
    ...variant,
    layoutId: variant.artworkSet.layoutId,
    mainArtworkId: getMainArtworkId(variant),
  }));
  return interleave(groupBy(variants, ({ message }) => message.categoryId).map(orderCategory));
}
