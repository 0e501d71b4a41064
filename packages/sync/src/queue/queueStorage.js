import { splitIntoChunks } from '@callboard/core/collections';
import { createAccountStorage, parseStoredJson, QUEUE_PREFIX } from '../accountStorage.js';

const QUEUE_FORMAT_VERSION = 1;
const KEYS_PER_READ = 500;

/** A damaged entry, or one from a later format, is listed as refused with its stored text. */
function createUnreadableEntry(key, text) {
  return {
    operation: { id: key.slice(QUEUE_PREFIX.length), kind: 'unreadable', text },
    sequence: 0,
    queuedAt: null,
    label: '',
    state: 'refused',
    refusal: { reason: 'unreadable', message: 'This version of Callboard cannot read this change' },
  };
}

function parseEntry(key, text) {
  const stored = parseStoredJson(text);
  const isReadable = stored?.formatVersion === QUEUE_FORMAT_VERSION && stored.entry?.operation;
  return isReadable ? stored.entry : createUnreadableEntry(key, text);
}

/** Returns the stored entries in the order in which they were queued. */
export async function readEntries(storage) {
  const entries = [];
  for (const keys of splitIntoChunks(await storage.listKeys(QUEUE_PREFIX), KEYS_PER_READ)) {
    const texts = await storage.getMany(keys);
    texts.forEach((text, index) => {
      if (text !== null) entries.push(parseEntry(keys[index], text));
    });
  }
  return entries.sort((first, second) => first.sequence - second.sequence);
}

/** Returns an account's queued operations from the device's `storage`, without an engine. */
export async function readQueuedOperations(storage, identity) {
  const entries = await readEntries(createAccountStorage(storage, identity));
  return entries.map(({ operation }) => operation).filter(({ kind }) => kind !== 'unreadable');
}

// A retry keeps the key of the first attempt, so that one write replaces the refused entry.
function getEntryKey({ firstOperationId, operation }) {
  return QUEUE_PREFIX + (firstOperationId ?? operation.id);
}

export function writeEntries(storage, entries) {
  return storage.setMany(
    entries.map((entry) => [
      getEntryKey(entry),
      JSON.stringify({ formatVersion: QUEUE_FORMAT_VERSION, entry }),
    ]),
  );
}

export function deleteEntries(storage, entries) {
  return storage.removeMany(entries.map(getEntryKey));
}
