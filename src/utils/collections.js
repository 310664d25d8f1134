export const indexById = (items) => new Map(items.map((item) => [item.id, item]));

/** Groups into a Map, in order of first appearance. Hermes has no `Map.groupBy`. */
export const groupBy = (items, getKey) => {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
};

/** Returns a sorted copy. Keys are compared with `<`, so ISO dates sort by time. */
export const sortBy = (items, getKey) =>
  Array.from(items, (item) => ({ item, key: getKey(item) }))
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(({ item }) => item);

export const splitIntoChunks = (items, chunkSize) =>
  Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );
