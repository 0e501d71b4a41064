import { unzipSync } from 'fflate';
import { ImportError } from './ImportError.js';
import { MAX_FILE_BYTES } from './limits.js';

// A workbook's XML is several times the size of the same rows as CSV.
const MAX_UNPACKED_BYTES = 5 * MAX_FILE_BYTES;
const READABLE_ENTRY = /^(?!__MACOSX\/).*\.(xml|rels|ics)$/i;

/** Returns the workbook parts and calendars of a zip archive, as bytes by path. */
export function readArchive(bytes) {
  let unpackedByteCount = 0;
  function acceptEntry({ name, originalSize }) {
    if (!READABLE_ENTRY.test(name)) return false;
    unpackedByteCount += originalSize;
    if (unpackedByteCount <= MAX_UNPACKED_BYTES) return true;
    throw new ImportError(
      `This file unpacks to over the limit of ${MAX_UNPACKED_BYTES / 2 ** 20} MB. Split it and import each part.`,
    );
  }
  try {
    return unzipSync(bytes, { filter: acceptEntry });
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('This file is damaged. Save or download it again.', { cause: error });
  }
}
