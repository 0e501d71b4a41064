const CHUNK_DURATION_MS = 20;

export function yieldToEventLoop() {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/**
 * Maps an iterable, yielding to the event loop between chunks so that the screen keeps responding.
 * Rejects at the next chunk once `signal` is aborted.
 */
export async function mapInChunks(items, mapItem, signal) {
  const results = [];
  let deadline = Date.now() + CHUNK_DURATION_MS;
  for (const item of items) {
    results.push(mapItem(item, results.length));
    if (Date.now() < deadline) continue;
    await yieldToEventLoop();
    if (signal?.aborted) throw new Error('mapInChunks was aborted');
    deadline = Date.now() + CHUNK_DURATION_MS;
  }
  return results;
}
