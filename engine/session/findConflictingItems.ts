/**
 * Lets each item, in order, claim all of its keys. Returns the items that could not, because an
 * earlier item holds one of them.
 */
export function findConflictingItems<Item, Key>(
  items: Item[],
  getKeys: (item: Item) => Key[],
): Item[] {
  const claimedKeys = new Set<Key>();
  return items.filter((item) => {
    const keys = getKeys(item);
    if (keys.some((key) => claimedKeys.has(key))) return true;
    for (const key of keys) claimedKeys.add(key);
    return false;
  });
}
