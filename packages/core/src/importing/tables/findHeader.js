import { matchBuiltInHeading } from '../people/headings.js';

export const HEADER_SEARCH_ROW_COUNT = 30;

// An e-mail address, or a phone number, date or size.
const DATA_CELL = /\S@[^\s@]+\.\S|^[+(]?\d[\d\s().,/-]{2,}$/;
const UNIT_CELL =
  /^[([]?(cm|mm|m|in|inch(es)?|ft|ft\/in|eu|uk|us|kg|lbs?|%|-)[)\]]?$|^[([].*[)\]]$/i;

const hasData = ({ cells }) => cells.some((cell) => DATA_CELL.test(cell));
export const countFilledCells = (cells) => cells.filter((cell) => cell !== '').length;

export function countHeadings(cells) {
  return new Set(cells.map((cell) => matchBuiltInHeading(String(cell))).filter(Boolean)).size;
}

/** Returns the index in `rows` of the one that holds the column headings, or -1. */
export function findHeaderIndex(rows) {
  const searchedRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const [best] = searchedRows
    .map((row, index) => {
      const headingCount = countHeadings(row.cells);
      const cellCount = countFilledCells(row.cells);
      // A record can hold one word such as "Talent" or "Client", but only titles precede a header.
      const isRecord =
        headingCount === 1 &&
        (hasData(row) ||
          rows
            .slice(0, index)
            .some(({ cells }) => countFilledCells(cells) >= Math.max(cellCount, 2)));
      return { index, cellCount, headingCount: isRecord ? 0 : headingCount };
    })
    .sort(
      (first, second) =>
        second.headingCount - first.headingCount ||
        second.cellCount - first.cellCount ||
        first.index - second.index,
    );
  if (best.headingCount > 0) return best.index;

  // Headings in an unknown language still differ from their rows by holding no data.
  const firstDataIndex = searchedRows.findIndex(hasData);
  return best.index < firstDataIndex ? best.index : -1;
}

/** Whether a row below the header holds only units, such as "cm". */
export function isUnitRow({ cells }) {
  return cells.every((cell) => cell === '' || UNIT_CELL.test(cell));
}
