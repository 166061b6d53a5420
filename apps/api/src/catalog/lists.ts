export function groupBy<Item>(items: Item[], getKey: (item: Item) => string): Item[][] {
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
