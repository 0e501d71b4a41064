import { isomorphicDecode, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { yieldToEventLoop } from '../chunking/index.js';
import { readCalendar } from './calendar/readCalendar.js';
import { decodeContentLines } from './contentLines.js';
import { createEncodingQuestion } from './encodingQuestion.js';
import { createFileDecoder, PROVISIONAL_ENCODING } from './fileDecoder.js';
import { ImportError } from './ImportError.js';
import { checkFileSize } from './limits.js';
import { readCards } from './people/readCards.js';
import { readArchive } from './readArchive.js';
import { buildTable } from './tables/buildTable.js';
import { readCsv } from './tables/readCsv.js';
import { readWorkbook } from './tables/readWorkbook.js';
import { normalizeLineEndings } from './text.js';

const ZIP_SIGNATURE = 'PK\x03\x04';
const OLE_SIGNATURE = '\xd0\xcf\x11\xe0';
const SNIFFED_LENGTH = 2048;
// eslint-disable-next-line no-control-regex
const OTHER_FORMAT = /^\s*(%PDF|<[?!a-z]|\{\\rtf|\{\s*"|\[\s*\{)|([\0-\x08][^\0-\x08]{0,16}){4}/i;
const FIRST_COMPONENT = /^(?:```\w*)?\s*BEGIN:(VCARD|VCALENDAR)/i;
const SUPPORTED_FORMATS = 'Choose a CSV, Excel (.xlsx), vCard (.vcf) or calendar (.ics) file.';

async function readZipFile(bytes, decodeText, now) {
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
  const texts = await Promise.all(
    calendars.map((calendar) => decodeContentLines(calendar, decodeText)),
  );
  return readCalendar(texts.join('\n'), now);
}

async function readTextFile(bytes, decodeText, now) {
  const opening = legacyHookDecode(bytes.subarray(0, SNIFFED_LENGTH), PROVISIONAL_ENCODING);
  const componentName = FIRST_COMPONENT.exec(opening)?.[1].toUpperCase();
  if (componentName === 'VCARD')
    return readCards(await decodeContentLines(bytes, decodeText), decodeText);
  if (componentName === 'VCALENDAR')
    return readCalendar(await decodeContentLines(bytes, decodeText), now);
  if (OTHER_FORMAT.test(opening)) {
    throw new ImportError(`This kind of file cannot be imported. ${SUPPORTED_FORMATS}`);
  }
  return buildTable([{ name: '', rows: await readCsv(normalizeLineEndings(decodeText(bytes))) }]);
}

/**
 * Reads `{ size, readBytes }` into the source that `previewImport` takes. The content decides the
 * format, and `source.type` is 'table', 'cards' or 'calendar'. Rejects with an ImportError if the
 * whole file is refused. Repeats are expanded to a year after `now`.
 *
 * A source with an `encodingQuestion` is provisional: read the file again with the answer as `encoding`.
 */
export async function readImportFile({ size, readBytes, encoding }, now = Date.now()) {
  checkFileSize(size);
  const bytes = await readBytes();
  await yieldToEventLoop();
  const signature = isomorphicDecode(bytes.subarray(0, 4));
  if (signature === OLE_SIGNATURE) {
    throw new ImportError(
      'This is an old Excel file or has a password. Save it as .xlsx without a password, or as CSV.',
    );
  }
  const { decodeText, ambiguousParts } = createFileDecoder(encoding);
  const readFile = signature === ZIP_SIGNATURE ? readZipFile : readTextFile;
  const source = await readFile(bytes, decodeText, now);
  if (ambiguousParts.length === 0) return source;
  return { ...source, encodingQuestion: await createEncodingQuestion(ambiguousParts) };
}
