export function getRecordKey({ collection, recordId }) {
  return `${collection}/${recordId}`;
}

export function splitIntoChunks(items, chunkSize) {
  const chunks = [];
  for (let index = 0; index < items.length; index += chunkSize) {
    chunks.push(items.slice(index, index + chunkSize));
  }
  return chunks;
}

export function getOrInsert(map, key, createValue) {
  if (!map.has(key)) map.set(key, createValue());
  return map.get(key);
}
