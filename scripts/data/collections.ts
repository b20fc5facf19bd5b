import { groupBy } from '../../src/domain/network/collections';

export { groupBy };

/** Keeps the first item with each key. */
export function dedupeByKey<Item>(items: readonly Item[], getKey: (item: Item) => string): Item[] {
  return [...groupBy(items, getKey).values()].map(([firstItem]) => firstItem);
}

/** A stable ascending sort. Strings compare by code unit, so the locale cannot change the order. */
export function sortByKey<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
): Item[] {
  return items.toSorted((a, b) => Number(getKey(a) > getKey(b)) - Number(getKey(a) < getKey(b)));
}
