import { isomorphicDecode, isomorphicEncode } from '@exodus/bytes/encoding-lite.js';
import { yieldToEventLoop } from '../chunking/index.js';
import { readCalendar } from './calendar/readCalendar.js';
import { ImportError } from './ImportError.js';
import { checkFileSize } from './limits.js';
import { readCards } from './people/readCards.js';
import { readArchive } from './readArchive.js';
import { buildTable } from './tables/buildTable.js';
import { readCsv } from './tables/readCsv.js';
import { readWorkbook } from './tables/readWorkbook.js';
import { decodeText } from './text.js';

const ZIP_SIGNATURE = 'PK\x03\x04';
const OLE_SIGNATURE = '\xd0\xcf\x11\xe0';
const SNIFFED_LENGTH = 2048;
// eslint-disable-next-line no-control-regex
const OTHER_FORMAT = /^\s*(%PDF|<[?!a-z]|\{\\rtf|\{\s*"|\[\s*\{)|([\0-\x08][^\0-\x08]{0,16}){4}/i;
const FIRST_COMPONENT = /^(?:```\w*)?\s*BEGIN:(VCARD|VCALENDAR)/i;
const FOLD_INSIDE_CHARACTER = /\r?\n[ \t](?=[\x80-\xbf])/g;
const DECLARED_CHARSET = /;CHARSET=(windows-125\d|iso-8859-[1-9])[;:]/i;
const SUPPORTED_FORMATS = 'Choose a CSV, Excel (.xlsx), vCard (.vcf) or calendar (.ics) file.';

// Contacts from iOS can end their lines with CR CR LF.
const decodeLines = (bytes, legacyEncoding) =>
  decodeText(bytes, legacyEncoding).replace(/\r\r?\n|\r/g, '\n');

/** These formats can fold a line inside a UTF-8 character, and vCard 2.1 names its own charset. */
function decodeContentLines(bytes) {
  const byteString = isomorphicDecode(bytes).replace(FOLD_INSIDE_CHARACTER, '');
  const text = decodeLines(isomorphicEncode(byteString), DECLARED_CHARSET.exec(byteString)?.[1]);
  // Joined files have a byte-order mark before each part.
  return text.replaceAll('\ufeff', '').trimStart();
}

async function readZipFile(bytes, now) {
  const entries = readArchive(bytes);
  if (entries['xl/workbook.xml']) return buildTable(await readWorkbook(entries));

  // Google Calendar exports a zip archive with one file per calendar.
  const calendars = Object.keys(entries)
    .filter((path) => /\.ics$/i.test(path))
    .map((path) => entries[path]);
  if (calendars.length === 0) {
    throw new ImportError(
      'This kind of file cannot be imported. From Numbers or LibreOffice, export it as Excel or CSV first.',
    );
  }
  checkFileSize(calendars.reduce((byteCount, calendar) => byteCount + calendar.length, 0));
  return readCalendar(calendars.map(decodeContentLines).join('\n'), now);
}

async function readTextFile(bytes, now) {
  const opening = decodeLines(bytes.subarray(0, SNIFFED_LENGTH));
  const componentName = FIRST_COMPONENT.exec(opening)?.[1].toUpperCase();
  if (componentName === 'VCARD') return readCards(decodeContentLines(bytes));
  if (componentName === 'VCALENDAR') return readCalendar(decodeContentLines(bytes), now);
  if (OTHER_FORMAT.test(opening)) {
    throw new ImportError(`This kind of file cannot be imported. ${SUPPORTED_FORMATS}`);
  }
  return buildTable([{ name: '', rows: await readCsv(decodeLines(bytes)) }]);
}

/**
 * Reads `{ size, readBytes }` into the source that `previewImport` takes. The content decides the
 * format, and `source.type` is 'table', 'cards' or 'calendar'. Rejects with an ImportError if the
 * whole file is refused. Repeats are expanded to a year after `now`.
 */
export async function readImportFile({ size, readBytes }, now = Date.now()) {
  checkFileSize(size);
  const bytes = await readBytes();
  await yieldToEventLoop();
  const signature = isomorphicDecode(bytes.subarray(0, 4));
  if (signature === OLE_SIGNATURE) {
    throw new ImportError(
      'This is an old Excel file or has a password. Save it as .xlsx without a password, or as CSV.',
    );
  }
  return signature === ZIP_SIGNATURE ? readZipFile(bytes, now) : readTextFile(bytes, now);
}
