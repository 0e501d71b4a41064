import { mapInChunks } from '../../chunking/index.js';
import { collapseWhitespace, foldText } from '../../text/index.js';
import { ImportError } from '../ImportError.js';
import { checkRecordCount } from '../limits.js';
import { isNameHeading } from '../people/headings.js';
import { createPosition, createWarning } from '../problems.js';
import { countFilledCells, findHeaderIndex, isUnitRow } from './findHeader.js';

const TOTAL_LABEL = /^((grand |sub)?totals?|sum|totale|summe|gesamt)\b[\s:\d]*$/i;

function splitSheet({ name, isHidden, rows: numberedRows }, hasSiblings) {
  const noun = hasSiblings ? `${name}, row` : 'Row';
  const rows = numberedRows.map(({ number, cells }) => ({
    position: createPosition(noun, number),
    cells,
  }));
  const headerIndex = findHeaderIndex(rows);
  const headerCells = rows[headerIndex]?.cells ?? [];
  const bodyRows = rows.slice(headerIndex + 1);
  const units =
    headerIndex >= 0 && bodyRows[0] && isUnitRow(bodyRows[0]) ? bodyRows.shift().cells : [];
  const headings = headerCells.map((cell, index) =>
    collapseWhitespace(
      /[a-z]/i.test(units[index] ?? '') ? `${cell} ${units[index]}` : String(cell),
    ),
  );
  return {
    name,
    isHidden,
    headerCells,
    headings,
    bodyRows,
    titleRows: rows.slice(0, Math.max(headerIndex, 0)),
  };
}

/** Returns the rows of `sheet` that are records, and adds a problem for others that hold content. */
function selectRecordRows({ headerCells, titleRows, bodyRows }, problems) {
  const addWarning = ({ position, cells }, message) =>
    problems.push(createWarning(position, String(cells.find(Boolean)), message));
  const maxTitleCellCount = Math.max(2, countFilledCells(headerCells) / 2);
  titleRows
    .filter(({ cells }) => countFilledCells(cells) > maxTitleCellCount)
    .forEach((row) => addWarning(row, 'Left out, because it is above the column headings.'));

  return bodyRows.filter((row, index) => {
    const { cells } = row;
    if (index === bodyRows.length - 1 && TOTAL_LABEL.test(cells.find(Boolean))) {
      addWarning(row, 'Left out, because it looks like a row of totals.');
      return false;
    }
    if (headerCells.length > 0 && countFilledCells(cells.slice(headerCells.length)) > 0) {
      addWarning(row, 'Has more cells than there are headings. Check that its values line up.');
    }
    const isRepeatedHeader =
      cells.length === headerCells.length &&
      cells.every((cell, cellIndex) => cell === headerCells[cellIndex]);
    return !isRepeatedHeader;
  });
}

/** Returns the table's column index for each of a sheet's, adding new headings to `columnIndexes`. */
function assignColumns(sheetHeadings, rows, { headings, columnIndexes }) {
  const width = rows.reduce((maxWidth, { cells }) => Math.max(maxWidth, cells.length), 0);
  const usedKeys = new Set();
  return Array.from({ length: width }, (_, index) => {
    const heading = sheetHeadings[index] || `Column ${index + 1}`;
    const key = usedKeys.has(foldText(heading)) ? `${heading}\n${index}` : foldText(heading);
    usedKeys.add(key);
    if (!columnIndexes.has(key)) columnIndexes.set(key, headings.push(heading) - 1);
    return columnIndexes.get(key);
  });
}

function createSheetWarning({ name, isHidden }) {
  const reason = isHidden ? 'is hidden' : 'has no column of names';
  return createWarning({ row: null, label: 'Sheet' }, name, `Left out, because it ${reason}.`);
}

/**
 * Joins `{ name, isHidden, rows }` sheets into one table source. Columns with the same heading become one, so
 * that a workbook with a sheet per board is corrected once.
 */
export async function buildTable(rawSheets) {
  const filledSheets = rawSheets.filter(({ rows }) => rows.length > 0);
  const sheets = filledSheets.map((sheet) => splitSheet(sheet, filledSheets.length > 1));
  const visibleSheets = sheets.filter(({ isHidden }) => !isHidden);
  if (visibleSheets.length === 0) throw new ImportError('This file is empty.');
  const peopleSheets = visibleSheets.filter(({ headings }) => headings.some(isNameHeading));
  const includedSheets = peopleSheets.length > 0 ? peopleSheets : visibleSheets;

  const problems = sheets
    .filter((sheet) => !includedSheets.includes(sheet))
    .map(createSheetWarning);
  const columns = { headings: [], columnIndexes: new Map() };
  const rows = [];
  for (const sheet of includedSheets) {
    const recordRows = selectRecordRows(sheet, problems);
    checkRecordCount(rows.length + recordRows.length);
    const indexes = assignColumns(sheet.headings, recordRows, columns);
    const sheetName = includedSheets.length > 1 ? sheet.name : '';
    await mapInChunks(recordRows, ({ position, cells: sheetCells }) => {
      const cells = [];
      indexes.forEach((columnIndex, index) => (cells[columnIndex] = sheetCells[index] ?? ''));
      rows.push({ position, sheetName, cells });
    });
  }
  if (rows.length === 0) throw new ImportError('This file has column headings but no rows.');
  return { type: 'table', collection: 'people', headings: columns.headings, rows, problems };
}
