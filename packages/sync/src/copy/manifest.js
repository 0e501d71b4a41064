import { parseStoredJson } from '../accountStorage.js';
import { getShardRange } from './shards.js';

export const MANIFEST_KEY = 'manifest';
const COPY_FORMAT_VERSION = 1;

/** Lists the shards that a whole copy of `replica` has inside the window. */
export function getExpectedShardIds({ recordsByShard, missingShardIds }, windowStart) {
  return [...new Set([...recordsByShard.keys(), ...missingShardIds])].filter((shardId) => {
    const range = getShardRange(shardId);
    return !range || range.to > windowStart;
  });
}

/** A shard that the manifest lists and storage lacks is fetched again. */
export function serializeManifest(copy) {
  const sources = copy.getReplicas().map((replica) => [
    replica.source.key,
    {
      cursor: replica.cursor,
      isLoaded: replica.isLoaded,
      shardIds: getExpectedShardIds(replica, copy.state.windowStart),
    },
  ]);
  return JSON.stringify({
    formatVersion: COPY_FORMAT_VERSION,
    ...copy.state,
    sources: Object.fromEntries(sources),
  });
}

/** Returns null for a manifest that is absent, corrupt or of another format: the copy is rebuilt. */
export function parseManifest(text) {
  const manifest = parseStoredJson(text);
  const isReadable =
    manifest?.formatVersion === COPY_FORMAT_VERSION && manifest.account && manifest.sources;
  return isReadable ? manifest : null;
}
