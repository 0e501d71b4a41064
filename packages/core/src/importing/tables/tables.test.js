import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createWorkbook, previewFile } from '../../../../../test/files/index.js';

const ROSTER = 'Name,Phone,Height\nZoë Lund,+39 055 123456,177.5\nAnna Nowak,0048123456,180\n';
const SEMICOLON_ROSTER = ROSTER.replaceAll(',', ';').replace('177.5', '177,5');
const EXPECTED = [
  ['Zoë Lund', '+39 055 123456', 177.5, ''],
  ['Anna Nowak', '0048123456', 180, ''],
];

const summarize = ({ fullName, phone, sizes, notes }) => [fullName, phone, sizes.height_cm, notes];
const encodeUtf16 = (text) => Buffer.from(`\ufeff${text}`, 'utf16le');

for (const [description, content] of [
  ['commas', ROSTER],
  ['a byte-order mark, semicolons and a decimal comma', `\ufeff${SEMICOLON_ROSTER}`],
  ['tabs in UTF-16LE', encodeUtf16(ROSTER.replaceAll(',', '\t'))],
  ['UTF-16BE', encodeUtf16(ROSTER).swap16()],
  ['Windows-1252', Buffer.from(ROSTER, 'latin1')],
  ['decomposed accents', ROSTER.normalize('NFD')],
  ['mixed line ends', ROSTER.replace('\n', '\r').replace('\n', '\r\n')],
  ['a title with commas', `North Studio, Milan, 2027\n\n${SEMICOLON_ROSTER}`],
  ['a title that is a heading', `Models,,\n${ROSTER}`],
  ['a separator hint', `sep=;\n${SEMICOLON_ROSTER}`],
  ['empty rows', `${ROSTER.replace('\nAnna', '\n\n , ,\nAnna')},,\n`],
  ['a row of units', ROSTER.replace('\n', '\n,,cm\n')],
  ['a repeated header', ROSTER.replace('Anna', 'Name,Phone,Height\nAnna')],
  ['a space before each quoted field', ROSTER.replace(/,([^,\n]+)/g, ', "$1"')],
  ['phones kept as text', ROSTER.replace('+39', "'+39").replace('0048123456', '="0048123456"')],
  ['Italian headings', ROSTER.replace('Name,Phone,Height', 'Nome,Telefono,Altezza')],
  [
    'a workbook with a title row',
    createWorkbook({
      Roster: [
        ['Spring board'],
        [],
        ['Name', 'Phone', 'Height'],
        ...EXPECTED.map((row) => row.slice(0, 3)),
      ],
    }),
  ],
]) {
  test(`reads a roster with ${description}`, async () => {
    const { values, messages } = await previewFile(content);
    assert.deepEqual(values.map(summarize), EXPECTED);
    assert.deepEqual(messages, []);
  });
}

test('decodes the characters that Windows-1252 adds to Latin-1', async () => {
  const { values } = await previewFile(Buffer.from('Name\n\x8aara O\x92Neil', 'latin1'));
  assert.equal(values[0].fullName, 'Šara O’Neil');
});

test('reads quoted line breaks across parser chunks', async () => {
  const notes = `${'a, "b" '.repeat(20)}\nsecond line`;
  const rows = Array.from(
    { length: 3000 },
    (_, index) => `Model ${index},"${notes.replaceAll('"', '""')}"`,
  );
  const { values } = await previewFile(['Name,Notes', ...rows].join('\n'));
  assert.deepEqual(
    values.map((person) => person.notes),
    Array(3000).fill(notes),
  );
});

test('numbers rows as the spreadsheet does', async () => {
  const { messages } = await previewFile('Roster\n\nName,Phone\nZoë,1\n\n,2\n');
  assert.deepEqual(messages, ['error, Row 6: Has no name.']);
});

test('reports a row of totals instead of adding it', async () => {
  const { values, messages } = await previewFile(`${ROSTER}Total,,357.5\n`);
  assert.equal(values.length, 2);
  assert.match(messages[0], /Row 4: .*totals/);
});

test('reports a row with more cells than headings', async () => {
  const { messages } = await previewFile('Name,Height\nZoë,177,5\n');
  assert.match(messages[0], /Row 2: Has more cells/);
});

test('matches columns by content in a file without headings', async () => {
  const { values } = await previewFile(
    'Zoë Lund,Client,zoe@example.com\nAnna,Talent,anna@example.com\n',
  );
  assert.deepEqual(
    values.map(({ fullName, kind, email }) => [fullName, kind, email]),
    [
      ['Zoë Lund', 'client', 'zoe@example.com'],
      ['Anna', 'talent', 'anna@example.com'],
    ],
  );
});

test('reads every sheet of people, and takes a kind from its name', async () => {
  const workbook = createWorkbook({
    Women: [
      ['Name', 'Phone'],
      ['Zoë', '01'],
    ],
    Clients: [
      ['Phone', 'Client'],
      ['02', 'Harbor'],
    ],
  });
  const { values } = await previewFile(workbook);
  assert.deepEqual(
    values.map(({ fullName, phone, kind, notes }) => [fullName, phone, kind, notes]),
    [
      ['Zoë', '01', 'talent', 'Sheet: Women'],
      ['Harbor', '02', 'client', 'Sheet: Clients'],
    ],
  );
});

test('reports the summary sheet of a Numbers export instead of adding it', async () => {
  const workbook = createWorkbook({
    'Export Summary': [
      [null, 'This document was exported from Numbers.'],
      [null, 'Numbers Sheet Name', 'Numbers Table Name', 'Excel Worksheet Name'],
      [null, 'Models', 'Table 1', 'Models - Table 1'],
    ],
    'Models - Table 1': [['Table 1'], ['Name', 'Height'], ['Zoë', 178]],
  });
  const { values, problems } = await previewFile(workbook);
  assert.deepEqual(values.map(summarize), [['Zoë', null, 178, '']]);
  assert.deepEqual(
    problems.map(({ name }) => name),
    ['Export Summary'],
  );
});

test('keeps the date of a workbook cell west of UTC', async () => {
  process.env.TZ = 'America/Los_Angeles';
  const workbook = createWorkbook({
    Roster: [
      ['Name', 'Born'],
      ['Zoë', new Date('2001-03-04')],
    ],
  });
  const { values } = await previewFile(workbook, {
    fieldDefs: [{ id: 'born', name: 'Born', type: 'date' }],
  });
  assert.deepEqual(values[0].custom, { born: '2001-03-04' });
});

test('warns that a numeric phone cell may have lost its zero', async () => {
  const { messages } = await previewFile(
    createWorkbook({
      Roster: [
        ['Name', 'Phone'],
        ['Zoë', 7700900123],
      ],
    }),
  );
  assert.match(messages[0], /leading 0/);
});
