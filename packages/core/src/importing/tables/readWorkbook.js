import { ImportError } from '../ImportError.js';
import { readNumberFormats } from './numberFormats.js';
import { appendRow } from './rows.js';
import { scanXml } from './scanXml.js';

// The workbook libraries that run without a DOM inflate in a Worker, which Hermes lacks, or parse
// in one blocking call. This reads only cell values, over a streaming XML parser.

const ESCAPED_CHARACTER = /_x([\dA-F]{4})_/gi;

function getColumnIndex(cellReference) {
  const letters = [.../^[A-Z]{1,3}/.exec(cellReference)[0]];
  return letters.reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

/** Returns handlers for `scanXml` that pass each shared or inline string to `onString`. */
function createStringHandlers(onString) {
  let runs = [];
  return {
    onOpen(name) {
      if (name === 'si' || name === 'is') runs = [];
    },
    onClose(name, text) {
      if (name === 't') runs.push(text);
      // A phonetic guide is not a part of the text.
      if (name === 'rPh') runs.pop();
      if (name !== 'si' && name !== 'is') return;
      onString(
        runs.join('').replace(ESCAPED_CHARACTER, (_, code) => String.fromCharCode(`0x${code}`)),
      );
    },
  };
}

async function readRows(sheetBytes, sharedStrings, convertNumber) {
  const rows = [];
  let row = { number: 0 };
  let cell;

  function convertValue(text) {
    if (cell.type === 's') return sharedStrings[Number(text)];
    if (cell.type === 'b') return text === '1' ? 'Yes' : 'No';
    return cell.type === 'n' ? convertNumber(Number(text), cell.styleIndex) : text;
  }
  const stringHandlers = createStringHandlers((text) => (row.cells[cell.index] = text));

  await scanXml(sheetBytes, {
    onOpen(name, getAttribute) {
      stringHandlers.onOpen(name);
      if (name === 'row') {
        row = { number: Number(getAttribute('r') ?? row.number + 1), cells: [] };
        cell = { index: -1 };
      }
      if (name !== 'c') return;
      const reference = getAttribute('r');
      const index = reference ? getColumnIndex(reference) : cell.index + 1;
      cell = { index, type: getAttribute('t') ?? 'n', styleIndex: getAttribute('s') ?? 0 };
    },
    onClose(name, text) {
      stringHandlers.onClose(name, text);
      if (name === 'v' && text !== '') row.cells[cell.index] = convertValue(text);
      if (name === 'row') appendRow(rows, row.number, row.cells);
    },
  });
  return rows;
}

/** Resolves to `{ id, type, bytes }` for each part that the workbook refers to. */
async function readParts(entries) {
  const parts = [];
  await scanXml(entries['xl/_rels/workbook.xml.rels'], {
    onOpen(name, getAttribute) {
      if (name !== 'Relationship') return;
      const target = getAttribute('Target');
      const bytes = entries[target.startsWith('/') ? target.slice(1) : `xl/${target}`];
      parts.push({ id: getAttribute('Id'), type: getAttribute('Type').split('/').pop(), bytes });
    },
  });
  return parts;
}

async function readSheets(entries) {
  const parts = await readParts(entries);
  const getPartBytes = (type) => parts.find((part) => part.type === type)?.bytes;
  const sheetParts = [];
  let isBased1904 = false;
  await scanXml(entries['xl/workbook.xml'], {
    onOpen(name, getAttribute) {
      if (name === 'workbookPr') isBased1904 ||= ['1', 'true'].includes(getAttribute('date1904'));
      const part = name === 'sheet' && parts.find(({ id }) => id === getAttribute('id'));
      if (part?.type !== 'worksheet') return;
      const isHidden = (getAttribute('state') ?? 'visible') !== 'visible';
      sheetParts.push({ name: getAttribute('name'), isHidden, bytes: part.bytes });
    },
  });

  const sharedStrings = [];
  const sharedStringBytes = getPartBytes('sharedStrings');
  if (sharedStringBytes) {
    await scanXml(
      sharedStringBytes,
      createStringHandlers((text) => sharedStrings.push(text)),
    );
  }
  const convertNumber = await readNumberFormats(getPartBytes('styles'), isBased1904);
  const sheets = [];
  for (const { bytes, ...sheet } of sheetParts) {
    sheets.push({ ...sheet, rows: await readRows(bytes, sharedStrings, convertNumber) });
  }
  return sheets;
}

/** Resolves to `{ name, isHidden, rows }` for each sheet. `entries` holds the parts by path. */
export async function readWorkbook(entries) {
  try {
    return await readSheets(entries);
  } catch (error) {
    if (error instanceof ImportError) throw error;
    throw new ImportError('This workbook cannot be read. Save it again as .xlsx or CSV.', {
      cause: error,
    });
  }
}
