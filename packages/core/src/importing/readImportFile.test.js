import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strToU8, zipSync } from 'fflate';
import { createCalendar, createCard, previewFile } from '../../../../test/files/index.js';
import { readImportFile } from './index.js';

const createRoster = (rowCount) =>
  ['Name', ...Array.from({ length: rowCount }, (_, index) => `Model ${index}`)].join('\n');

test('refuses a file over 20 MB without reading it', async () => {
  const file = { size: 20 * 1024 * 1024 + 1, readBytes: () => assert.fail('readBytes was called') };
  await assert.rejects(readImportFile(file), { name: 'ImportError', message: /20 MB/ });
});

test('reads 20,000 rows', async () => {
  const { values } = await previewFile(createRoster(20_000));
  assert.equal(values.length, 20_000);
});

for (const [description, content, message] of [
  ['20,001 rows', createRoster(20_001), /20,000/],
  ['20,001 cards', createCard('3.0', 'FN:Zoë').repeat(20_001), /20,000/],
  [
    'a rule with over 20,000 repeats',
    createCalendar(['UID:a', 'DTSTART:20270101T100000Z', 'RRULE:FREQ=MINUTELY']),
    /20,000/,
  ],
  ['an empty file', '', /empty/],
  ['headings without rows', 'Name,Phone\n', /no rows/],
  ['a calendar without events', createCalendar(), /no events/],
  ['a PDF', '%PDF-1.7\n1 0 obj', /cannot be imported/],
  ['a PNG', Buffer.from('89504e470d0a1a0a0000000d4948445200000001', 'hex'), /cannot be imported/],
  ['an .xls file', Buffer.from('d0cf11e0a1b11ae1', 'hex'), /old Excel file/],
  ['a Numbers file', zipSync({ 'Index/Document.iwa': strToU8('x') }), /From Numbers/],
  ['a truncated archive', zipSync({ 'xl/workbook.xml': strToU8('x') }).subarray(0, 40), /damaged/],
  ['an unclosed quote', 'Name,Notes\nZoë,ok\nAnna,"late\nMei,ok\n', /Row 3 has a stray quotation/],
]) {
  test(`refuses ${description}`, () =>
    assert.rejects(previewFile(content), { name: 'ImportError', message }));
}

test('reads every calendar in a Google Calendar archive', async () => {
  const createEntry = (title) =>
    strToU8(createCalendar([`UID:${title}`, `SUMMARY:${title}`, 'DTSTART;VALUE=DATE:20270610']));
  const { values } = await previewFile(
    zipSync({ 'women.ics': createEntry('A'), 'men.ics': createEntry('B') }),
  );
  assert.deepEqual(
    values.map(({ title }) => title),
    ['A', 'B'],
  );
});
