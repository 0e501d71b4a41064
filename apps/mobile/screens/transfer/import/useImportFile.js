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

/**
 * Picks and reads a file. Once it has been read, `file` is `{ name, source, previewImport }`. If there
 * is an `encodingQuestion` instead, `chooseEncoding` reads it again with the answer.
 */
export function useImportFile() {
  const can = useCan();
  const { loadEventRange } = useActions();
  const [fileName, setFileName] = useState(null);
  const [result, setResult] = useState(null);

  async function readFile(inputFile) {
    setResult(null);
    setFileName(inputFile.name);
    // Loaded on first use, so that the format libraries cost nothing at start-up.
    const { ImportError, previewImport, readImportFile } =
      await import('@callboard/core/importing');
    const source = await readImportFile(inputFile);
    if (!can('create', source.collection)) {
      throw new ImportError(`You do not have permission to add ${source.collection}.`);
    }
    if (source.encodingQuestion) {
      setResult({ encodingQuestion: source.encodingQuestion, inputFile });
      return;
    }
    // Duplicates can be older than the offline copy.
    if (source.interval) await loadEventRange(source.interval.start, source.interval.end);
    setResult({ file: { name: inputFile.name, source, previewImport } });
  }

  const { run, isRunning, error } = useTask(async (getInputFile) => {
    setFileName(null);
    const inputFile = await getInputFile();
    if (inputFile) await readFile(inputFile);
  });

  return {
    file: result?.file,
    encodingQuestion: result?.encodingQuestion,
    fileName,
    isReading: isRunning && fileName !== null,
    errorMessage: error && getErrorMessage(error),
    chooseFile: () => run(pickFile),
    chooseEncoding: (encoding) => run(() => ({ ...result.inputFile, encoding })),
  };
}
