import { useCallback, useEffect, useState } from 'react';
import { useActions, useStore, useSyncStatus } from '../../../context/agency';
import { useTask } from '../../../hooks/useTask';

const MATCHED_COLLECTIONS = ['people', 'events', 'eventTypes', 'fieldDefs'];

/**
 * Keeps the preview of `file` in step with the user's `choices`, and writes it. While a new preview
 * is being made, `preview` is the previous one and `isCurrent` is false.
 */
export function useImportPreview({ source, previewImport }, choices) {
  const store = useStore();
  const { createRecords } = useActions();
  // A first sync has not yet brought all the records that could be duplicates.
  const isSyncComplete = useSyncStatus((status) => status.progress === null);
  const [preview, setPreview] = useState(null);
  const [previewError, setPreviewError] = useState(null);
  const [storedCount, setStoredCount] = useState(0);
  const [result, setResult] = useState(null);

  const createPreview = useCallback(
    async (signal) => {
      const version = store.getVersion(source.collection);
      const agency = Object.fromEntries(
        MATCHED_COLLECTIONS.map((collection) => [collection, store.getRecords(collection)]),
      );
      return { ...(await previewImport(source, agency, choices, signal)), choices, version };
    },
    [store, source, previewImport, choices],
  );

  useEffect(() => {
    if (!isSyncComplete) return undefined;
    const controller = new AbortController();
    const { signal } = controller;
    createPreview(signal).then(
      (nextPreview) => signal.aborted || setPreview(nextPreview),
      (error) => signal.aborted || setPreviewError(error),
    );
    return () => controller.abort();
  }, [createPreview, isSyncComplete]);

  const { run, isRunning, error } = useTask(async () => {
    setStoredCount(0);
    // A colleague, or an attempt that failed halfway, may have added some of the records since.
    const isOutdated = preview.version !== store.getVersion(source.collection);
    const finalPreview = isOutdated ? await createPreview() : preview;
    await createRecords(source.collection, finalPreview.newRecords, setStoredCount);
    setResult(finalPreview);
  });

  if (previewError) throw previewError;
  return {
    preview,
    isCurrent: preview?.choices === choices,
    startImport: run,
    isImporting: isRunning,
    importError: error,
    storedCount,
    result,
  };
}
