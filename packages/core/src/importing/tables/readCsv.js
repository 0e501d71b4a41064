import Papa from 'papaparse';
import { yieldToEventLoop } from '../../chunking/index.js';
import { ESCAPED_CELL } from '../../exporting/index.js';
import { ImportError } from '../ImportError.js';
import { countHeadings, HEADER_SEARCH_ROW_COUNT } from './findHeader.js';
import { appendRow } from './rows.js';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 128 * 1024;
const SEPARATOR_HINT = /^"?sep=(.)"?.*/i;
const CODE_FENCE = /^```\w*(?=\n)|\n```\s*$/g;
const TEXT_FORMULA = /^="([^"]*)"$/;

/** Papa's own guess counts fields, so title rows and decimal commas mislead it. Headings do not. */
function detectDelimiter(text) {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse(text.slice(0, CHUNK_LENGTH), {
      delimiter,
      preview: HEADER_SEARCH_ROW_COUNT,
    });
    const splitRows = data.filter((cells) => cells.length > 1);
    return {
      delimiter,
      headingCount: Math.max(0, ...splitRows.map(countHeadings)),
      // On a tie the commas are more likely to be decimal marks than delimiters.
      splitScore: splitRows.length - (delimiter === ',' ? 0.5 : 0),
      isPadded: splitRows.length > 0 && splitRows.every((cells) => cells[1].startsWith(' ')),
    };
  });
  return candidates.sort(
    (first, second) =>
      second.headingCount - first.headingCount || second.splitScore - first.splitScore,
  )[0];
}

/** Undoes the two ways of keeping a cell as text in a spreadsheet: '+39 and ="0039". */
function unescapeCell(cell) {
  if (cell.startsWith("'") && ESCAPED_CELL.test(cell)) return cell.slice(1);
  return cell.startsWith('=') ? cell.replace(TEXT_FORMULA, '$1') : cell;
}

function parseInChunks(text, delimiter, onChunk) {
  return new Promise((resolve, reject) => {
    Papa.parse(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      complete: resolve,
      chunk(results, parser) {
        parser.pause();
        yieldToEventLoop()
          .then(() => onChunk(results))
          .then(() => parser.resume(), reject);
      },
    });
  });
}

/** Resolves to the rows of `text`, whose lines end in LF, as `appendRow` makes them. */
export async function readCsv(text) {
  const hintedDelimiter = SEPARATOR_HINT.exec(text)?.[1];
  const body = text.replace(SEPARATOR_HINT, '').replace(CODE_FENCE, '').trimEnd();
  const { delimiter, isPadded } = hintedDelimiter
    ? { delimiter: hintedDelimiter }
    : detectDelimiter(body);
  // A quote opens a field only directly after the delimiter.
  const input = isPadded ? body.replaceAll(`${delimiter} "`, `${delimiter}"`) : body;

  const rows = [];
  let rowNumber = 0;
  await parseInChunks(input, delimiter, ({ data, errors }) => {
    // An error past the last row is about a partial row, which the next chunk parses again.
    const quoteError = errors.find(({ type, row }) => type === 'Quotes' && row < data.length);
    if (quoteError) {
      throw new ImportError(
        `Row ${rowNumber + quoteError.row + 1} has a stray quotation mark ("), so the rows after it cannot be told apart. Correct it and try again.`,
      );
    }
    for (const cells of data) appendRow(rows, (rowNumber += 1), cells.map(unescapeCell));
  });
  return rows;
}
