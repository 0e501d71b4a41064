import { ImportError } from '../ImportError.js';
import { checkRecordCount } from '../limits.js';
import { cleanText } from '../text.js';
import { HEADER_SEARCH_ROW_COUNT } from './findHeader.js';

const MAX_COLUMN_COUNT = 500;
// Excel can save all of a sheet's empty rows, but no more.
const MAX_ROW_NUMBER = 2 ** 20;

const cleanCell = (cell = '') => (typeof cell === 'string' ? cleanText(cell) : cell);

/**
 * Appends `{ number, cells }` to `rows` unless the row is empty. A cell is a string, or a number from
 * a workbook. Throws as soon as a limit is passed, so that the rest of the file is not read.
 */
export function appendRow(rows, number, rawCells) {
  if (number > MAX_ROW_NUMBER)
    throw new ImportError('This file has more rows than a spreadsheet can hold.');
  const cellCount = rawCells.findLastIndex((cell) => cleanCell(cell) !== '') + 1;
  if (cellCount === 0) return;
  if (cellCount > MAX_COLUMN_COUNT) {
    throw new ImportError(`Row ${number} is over the limit of ${MAX_COLUMN_COUNT} columns.`);
  }
  rows.push({ number, cells: Array.from(rawCells.slice(0, cellCount), (cell) => cleanCell(cell)) });
  checkRecordCount(rows.length - HEADER_SEARCH_ROW_COUNT);
}
