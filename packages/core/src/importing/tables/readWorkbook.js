import { zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { yieldToEventLoop } from '../../chunking/index.js';
import { ImportError } from '../ImportError.js';

/** Resolves to `{ name, rows }` for each sheet. `entries` holds the workbook's parts by path. */
export async function readWorkbook(entries) {
  await yieldToEventLoop();
  // read-excel-file inflates large entries in a Worker, which Hermes lacks. Stored entries need none.
  const storedArchive = zipSync(entries, { level: 0 });
  await yieldToEventLoop();
  try {
    const sheets = await readXlsxFile(storedArchive);
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data }));
  } catch (error) {
    throw new ImportError('This workbook cannot be read. Save it again as .xlsx or CSV.', {
      cause: error,
    });
  }
}
