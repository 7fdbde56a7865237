/** Returns the first item whose key equals that of an earlier item. */
export function findDuplicate<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item | undefined {
  const keys = items.map(getKey);
  return items.find((item, index) => keys.indexOf(getKey(item)) < index);
}
