import ICAL from 'ical.js';
import Papa from 'papaparse';
import { mapInChunks } from '../chunking/index.js';
import { splitWords } from '../text/index.js';
import { normalizeLineBreaks } from './contentText.js';
import {
  ESCAPED_CELL,
  HEADING_PARAMETER,
  PERSON_FIELD_PROPERTY,
  PRODUCT_ID,
  VCARD_DESIGN,
} from './extensions.js';
import { listPersonColumns } from './personColumns.js';

// Without it, Excel reads UTF-8 as the system's code page.
const BYTE_ORDER_MARK = '\ufeff';

const formatCsvRow = (cells) => `${Papa.unparse([cells], { escapeFormulae: ESCAPED_CELL })}\r\n`;

/** `options` is `{ fieldDefs, includePrivate }`. Private values are notes and hidden fields. */
export async function writePeopleCsv(people, options) {
  const columns = listPersonColumns(options);
  const rows = await mapInChunks(people, (person) =>
    formatCsvRow(columns.map(({ getText }) => getText(person))),
  );
  return BYTE_ORDER_MARK + formatCsvRow(columns.map(({ heading }) => heading)) + rows.join('');
}

function createTextProperty(name, text, parameters = {}) {
  return text && [name, parameters, 'unknown', normalizeLineBreaks(text)];
}

function createNameProperty(fullName) {
  const givenNames = splitWords(fullName);
  const familyName = givenNames.length > 1 ? givenNames.pop() : '';
  return ['n', {}, 'text', [familyName, givenNames.join(' '), '', '', '']];
}

function formatCard(person, extensionColumns, includePrivate) {
  const properties = [
    createTextProperty('version', '3.0'),
    createTextProperty('prodid', PRODUCT_ID),
    createNameProperty(person.fullName),
    createTextProperty('fn', person.fullName),
    createTextProperty('tel', person.phone, { type: 'CELL' }),
    createTextProperty('email', person.email, { type: 'INTERNET' }),
    person.tags.length > 0 && ['categories', {}, 'text', ...person.tags.map(normalizeLineBreaks)],
    includePrivate && createTextProperty('note', person.notes),
    ...extensionColumns.map(({ heading, getText }) =>
      createTextProperty(PERSON_FIELD_PROPERTY, getText(person), {
        [HEADING_PARAMETER]: normalizeLineBreaks(heading),
      }),
    ),
  ];
  const lines = properties
    .filter(Boolean)
    .map((property) => ICAL.stringify.property(property, VCARD_DESIGN));
  return ['BEGIN:VCARD', ...lines, 'END:VCARD', ''].join('\r\n');
}

/** Writes vCard 3.0, which every address book opens. `options` is as for `writePeopleCsv`. */
export async function writePeopleCards(people, options) {
  const extensionColumns = listPersonColumns(options).filter((column) => !column.hasCardProperty);
  const cards = await mapInChunks(people, (person) =>
    formatCard(person, extensionColumns, options.includePrivate),
  );
  return cards.join('');
}
