/** Returns a Map from each getKey(item) to its items, both in order of first appearance. */
export function groupItems(items, getKey) {
  const groups = new Map();

  items.forEach((item) => {
    const key = getKey(item);
    const group = groups.get(key);

    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  });

  return groups;
}

/** Returns a Map from each item[keyName] to its item. Of items with equal keys, the last stays. */
export function indexItems(items, keyName) {
  return new Map(items.map((item) => [item[keyName], item]));
}

/** Returns items with each of newItems replacing the item with its keyName, or else appended. */
export function upsertItems(items, newItems, keyName) {
  return [...indexItems([...items, ...newItems], keyName).values()];
}

/** Returns the first of the items with the highest getScore(item), or undefined without items. */
export function findMaxItem(items, getScore) {
  const scores = items.map(getScore);
  const maxScore = scores.reduce((first, second) => Math.max(first, second), -Infinity);

  return items[scores.indexOf(maxScore)];
}

/** Splits items into arrays of chunkSize; the last one may be shorter. */
export function splitIntoChunks(items, chunkSize) {
  return Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize)
  );
}
