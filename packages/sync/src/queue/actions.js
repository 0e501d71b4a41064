import { splitIntoChunks } from '@callboard/core/collections';
import { checkOperation, createPatch, getParentReference } from '@callboard/core/operations';
import { pickWritableValues, withDefaults } from '@callboard/core/records';
import { yieldToEventLoop } from '../support/clock.js';
import { createSyncError, UPDATE_REQUIRED } from '../support/errors.js';

const RECORDS_PER_CHUNK = 200;

/** The writes that screens make. Each is checked locally, and resolves once it is in storage. */
export function createActions({ store, copy, queueState, writeQueue, status, clock, createId }) {
  const { getRecord, getRecords } = store.reader;

  /** Returns `{ operation, label }`, or throws the refusal that the server would give. */
  function createDraft(fields) {
    if (copy.isUpdateRequired()) throw createSyncError(UPDATE_REQUIRED);
    // The round trip drops `undefined` and detaches the operation from the caller's objects.
    const operation = JSON.parse(JSON.stringify({ id: createId(), ...fields }));
    const record = getRecord(operation.collection, operation.recordId);
    const parentReference = getParentReference(operation);
    const refusal = checkOperation({
      account: copy.state.account,
      operation,
      record,
      parent: parentReference && getRecord(parentReference.collection, parentReference.recordId),
      fieldDefs: getRecords('fieldDefs'),
    });
    if (refusal) throw createSyncError(refusal);
    // The label names the record on the Sync screen, also after the device has lost the record.
    const { name, fullName, title } = operation.values ?? record ?? {};
    return { operation, label: name ?? fullName ?? title ?? '' };
  }

  function saveOperation(fields) {
    return writeQueue.appendOperations(() => [createDraft(fields)]);
  }

  function getCreateFields(collection, recordId, values) {
    const completeValues = withDefaults(collection, pickWritableValues(collection, values));
    return { kind: 'create', collection, recordId, values: completeValues };
  }

  return {
    async createRecord(collection, values, recordId = createId()) {
      await saveOperation(getCreateFields(collection, recordId, values));
      return recordId;
    },

    /** Checks all `records` before it stores any. `onProgress(storedCount)` follows each chunk. */
    async createRecords(collection, records, onProgress) {
      const draftChunks = [];
      for (const chunk of splitIntoChunks(records, RECORDS_PER_CHUNK)) {
        draftChunks.push(
          chunk.map(({ id = createId(), values }) =>
            createDraft(getCreateFields(collection, id, values)),
          ),
        );
        await yieldToEventLoop(clock);
      }
      let storedCount = 0;
      for (const drafts of draftChunks) {
        await writeQueue.appendOperations(() => drafts);
        storedCount += drafts.length;
        onProgress?.(storedCount);
        await yieldToEventLoop(clock);
      }
    },

    async updateRecord(collection, recordId, before, after) {
      const patch = createPatch(collection, before, after);
      if (patch.length > 0) await saveOperation({ kind: 'update', collection, recordId, patch });
    },

    deleteRecord: (collection, recordId) => saveOperation({ kind: 'delete', collection, recordId }),

    restoreRecord: (collection, recordId) =>
      saveOperation({ kind: 'restore', collection, recordId }),

    /** Resolves when the record's queued edits are on the server. Rejects if offline or refused. */
    async waitUntilSynced(collection, recordId) {
      const awaitedEntries = queueState.getPendingEntries(collection, recordId);
      const getCurrentEntries = () =>
        awaitedEntries.map(({ operation }) => queueState.getEntry(operation.id));
      await status.waitUntil(() =>
        getCurrentEntries().every((entry) => entry?.state !== 'pending'),
      );
      const refusedEntry = getCurrentEntries().find((entry) => entry?.state === 'refused');
      if (refusedEntry) throw createSyncError(refusedEntry.refusal);
    },
  };
}
