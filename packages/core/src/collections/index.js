export function getOrInsert(map, key, createValue) {
  if (!map.has(key)) map.set(key, createValue());
  return map.get(key);
}

/** Appends `value` to the array that `multimap` holds for `key`. */
export function appendValue(multimap, key, value) {
  if (multimap.has(key)) multimap.get(key).push(value);
  else multimap.set(key, [value]);
}

export function splitIntoChunks(items, chunkSize) {
  const chunks = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}

/** Returns a copy of `list` without `element` if it is present, and with it otherwise. */
export function toggleElement(list, element) {
  return list.includes(element) ? list.filter((other) => other !== element) : [...list, element];
}
