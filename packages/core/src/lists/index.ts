/** Hermes has no `Map.groupBy`. Groups keep the order in which their keys first appear. */
export function groupedBy<T, Key>(items: Iterable<T>, keyOf: (item: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const item of items) {
    const key = keyOf(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** A copy in rising rank. Equal ranks keep their order. */
export const sortedBy = <T>(items: readonly T[], rankOf: (item: T) => number): T[] =>
  items
    .map((item) => ({ item, rank: rankOf(item) }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ item }) => item);

export const sumOf = <T>(items: Iterable<T>, amountOf: (item: T) => number): number =>
  [...items].reduce((sum, item) => sum + amountOf(item), 0);
