import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { LIMITS } from '../records/index.js';
import { createCustomInputSchema, listCustomValues, pickValidCustomValues } from './index.js';

const FIELD_DEFS = [
  { id: 'rate', name: 'Rate', type: 'number' },
  { id: 'brief', name: 'Brief', type: 'text' },
  { id: 'due', name: 'Due', type: 'date' },
  { id: 'usage', name: 'Usage', type: 'select', options: ['Web', 'Print'] },
  { id: 'paid', name: 'Paid', type: 'bool' },
];

const parseInputs = (inputs, storedValues) =>
  createCustomInputSchema(FIELD_DEFS, storedValues).safeParse(inputs);

test('inputs of all five types convert to stored values', () => {
  const inputs = {
    rate: ' 1.250,50',
    brief: ' Denim ',
    due: '2028-02-29',
    usage: 'Web',
    paid: false,
  };
  assert.deepEqual(parseInputs(inputs).data, { ...inputs, rate: 1250.5, brief: 'Denim' });
});

for (const [fieldId, input, expected] of [
  ['rate', 'abc', 'Rate must be a number'],
  ['rate', '250abc', 'Rate must be a number'],
  ['rate', 'Infinity', 'Rate must be a number'],
  ['rate', '12345678901234567', 'Rate can have at most 15 digits'],
  ['due', '2027-02-29', 'Due must be a date'],
  ['usage', 'TV', 'Usage must be one of its options'],
  ['brief', 'x'.repeat(LIMITS.customTextLength + 1), 'Brief can have at most 1,000 characters'],
]) {
  test(`${fieldId} rejects "${input.slice(0, 20)}"`, () => {
    const { issues } = parseInputs({ [fieldId]: input }).error;
    assert.deepEqual(
      issues.map(({ path, message }) => [path, message]),
      [[[fieldId], expected]],
    );
  });
}

test('a cleared input removes its value', () => {
  const storedValues = { rate: 250, due: '2027-06-10' };
  assert.deepEqual(parseInputs({ rate: ' ', due: null }, storedValues).data, {});
});

test('zero is a value', () => {
  assert.deepEqual(parseInputs({ rate: '0' }).data, { rate: 0 });
});

test('untouched values survive, valid or not, with or without a definition', () => {
  const fieldIds = fc.constantFrom('deletedField', ...FIELD_DEFS.map(({ id }) => id));
  const values = fc.dictionary(fieldIds, fc.oneof(fc.string(), fc.integer(), fc.boolean()));
  const property = fc.property(values, (storedValues) => {
    assert.deepEqual(parseInputs({ ...storedValues }, storedValues).data, { ...storedValues });
  });
  fc.assert(property, { seed: 1 });
});

test('pickValidCustomValues drops deleted fields and removed options', () => {
  const values = { rate: 250, usage: 'TV', deletedField: 'x' };
  assert.deepEqual(pickValidCustomValues(FIELD_DEFS, values), { rate: 250 });
});

test('listCustomValues hides values without a definition', () => {
  const rows = listCustomValues(FIELD_DEFS, { paid: false, deletedField: 'x', rate: 0 });
  assert.deepEqual(
    rows.map(({ text }) => text),
    ['0', 'No'],
  );
});

for (const timeZone of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`a date value shows the same date in ${timeZone}`, () => {
    process.env.TZ = timeZone;
    assert.equal(listCustomValues(FIELD_DEFS, { due: '2027-06-10' })[0].text, '10 Jun 2027');
  });
}
