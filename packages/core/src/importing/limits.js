import { ImportError } from './ImportError.js';

const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
const MAX_RECORD_COUNT = 20_000;

export function checkFileSize(byteCount) {
  if (byteCount <= MAX_FILE_BYTES) return;
  throw new ImportError(
    `This file is over the limit of ${MAX_FILE_MEGABYTES} MB. Split it and import each part.`,
  );
}

export function checkRecordCount(recordCount) {
  if (recordCount <= MAX_RECORD_COUNT) return;
  throw new ImportError(
    `This file is over the limit of ${MAX_RECORD_COUNT.toLocaleString('en')} people or events, counting each repeat. Split it and import each part.`,
  );
}
