/** As `Map.groupBy`, which Node 20 lacks. Groups and their items keep the input's order. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  // Consecutive items with the same key share one lookup.
  let previousKey: Key | undefined;
  let group: Item[] | undefined;
  items.forEach((item) => {
    const key = getKey(item);
    if (key !== previousKey) group = groups.get(key);
    if (!group) {
      group = [];
      groups.set(key, group);
    }
    group.push(item);
    previousKey = key;
  });
  return groups;
}
