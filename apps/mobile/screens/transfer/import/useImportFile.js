import { useState } from 'react';
import { useActions, useCan } from '../../../context/agency';
import { useTask } from '../../../hooks/useTask';
import { pickFile } from '../../../lib/files';

function getErrorMessage(error) {
  if (error.name === 'ImportError') return error.message;
  if (error.reason === 'offline') {
    return 'Needs connection, to check which of its older events are already here.';
  }
  return 'The file could not be opened. Check your connection and try again.';
}

/** Picks and reads a file. `file` is `{ name, source, previewImport }` once one has been read. */
export function useImportFile() {
  const can = useCan();
  const { loadEventRange } = useActions();
  const [fileName, setFileName] = useState(null);
  const [file, setFile] = useState(null);

  const { run, isRunning, error } = useTask(async () => {
    setFileName(null);
    const pickedFile = await pickFile();
    if (!pickedFile) return;
    setFile(null);
    setFileName(pickedFile.name);
    // Loaded on first use, so that the format libraries cost nothing at start-up.
    const { ImportError, previewImport, readImportFile } =
      await import('@callboard/core/importing');
    const source = await readImportFile(pickedFile);
    if (!can('create', source.collection)) {
      throw new ImportError(`You do not have permission to add ${source.collection}.`);
    }
    // Duplicates can be older than the offline copy.
    if (source.interval) await loadEventRange(source.interval.start, source.interval.end);
    setFile({ name: pickedFile.name, source, previewImport });
  });

  return {
    file,
    fileName,
    isReading: isRunning && fileName !== null,
    errorMessage: error && getErrorMessage(error),
    chooseFile: run,
  };
}
