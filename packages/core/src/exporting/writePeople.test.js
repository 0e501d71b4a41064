import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import { previewFile } from '../../../../test/files/index.js';
import { NUMERIC_SIZE_KEYS, PERSON_KINDS, TEXT_SIZE_KEYS, withDefaults } from '../records/index.js';
import { writePeopleCards, writePeopleCsv } from './index.js';

const fieldDefs = [
  { id: 'agent', name: 'Mother; "agent"', type: 'text', visibleToTalent: true },
  { id: 'hair', name: 'Hair', type: 'text' },
  { id: 'rate', name: 'Rate', type: 'number' },
  { id: 'born', name: 'Born', type: 'date' },
  { id: 'visa', name: '=Visa', type: 'bool' },
  { id: 'board', name: 'Board', type: 'select', options: ['Women', 'New faces', '-'] },
].map((fieldDef) => withDefaults('fieldDefs', { target: 'person', ...fieldDef }));
const options = { fieldDefs, includePrivate: true };

const FRAGMENTS = [...`=+-@'",;:|\\^0a`, 'Zoë', '良', '👩‍🔧', 'x y', 'n/a', '007'];
const createTextArbitrary = (fragments) =>
  fc.string({ unit: fc.constantFrom(...fragments), minLength: 1, maxLength: 8 });
const lineArbitrary = createTextArbitrary(FRAGMENTS);
const createPartialRecord = (model) =>
  fc.record(model, { requiredKeys: [], noNullPrototype: true });

const personArbitrary = fc.record({
  fullName: lineArbitrary,
  kind: fc.constantFrom(...PERSON_KINDS),
  phone: fc.option(fc.stringMatching(/^(\+\d\d |0)\d{6,12}$/)),
  email: fc.option(fc.stringMatching(/^[a-z+'-]{8}@example\.com$/)),
  tags: fc.uniqueArray(lineArbitrary, { maxLength: 3 }),
  notes: fc.option(createTextArbitrary([...FRAGMENTS, 'a\nEND:VCARD\nb']), { nil: '' }),
  sizes: createPartialRecord({
    ...Object.fromEntries(
      NUMERIC_SIZE_KEYS.map((key) => [
        key,
        fc.integer({ min: 300, max: 30_000 }).map((size) => size / 100),
      ]),
    ),
    ...Object.fromEntries(TEXT_SIZE_KEYS.map((key) => [key, lineArbitrary])),
  }),
  custom: createPartialRecord({
    agent: lineArbitrary,
    hair: lineArbitrary,
    rate: fc.integer({ min: -9999, max: 9_999_999 }).map((thousandths) => thousandths / 1000),
    born: fc.constantFrom('2001-03-04', '1965-12-31'),
    visa: fc.boolean(),
    board: fc.constantFrom('Women', 'New faces', '-'),
  }),
});
const rosterArbitrary = fc
  .array(personArbitrary, { minLength: 1, maxLength: 4 })
  .map((people) =>
    people.map((person, index) =>
      withDefaults('people', { ...person, fullName: `${person.fullName} N${index}` }),
    ),
  );

for (const writePeople of [writePeopleCsv, writePeopleCards]) {
  test(`${writePeople.name} imports back to the same values`, async () => {
    const property = fc.asyncProperty(rosterArbitrary, async (people) => {
      const { values, questions, messages } = await previewFile(
        await writePeople(people, options),
        { fieldDefs },
      );
      assert.deepEqual(values, people);
      assert.deepEqual([...questions, ...messages], []);
    });
    await fc.assert(property, { seed: 7, numRuns: 150 });
  });

  test(`${writePeople.name} adds nobody to the agency that it came from`, async () => {
    const property = fc.asyncProperty(rosterArbitrary, async (roster) => {
      const people = roster.map((person, index) => ({ ...person, id: `person${index}` }));
      const { newRecords } = await previewFile(await writePeople(people, options), {
        fieldDefs,
        people,
      });
      assert.deepEqual(newRecords, []);
    });
    await fc.assert(property, { seed: 7, numRuns: 30 });
  });

  test(`${writePeople.name} leaves out notes and hidden fields unless asked`, async () => {
    const person = withDefaults('people', {
      fullName: 'Zoë',
      notes: 'private',
      custom: { hair: 'private', agent: 'visible' },
    });
    const content = await writePeople([person], { fieldDefs });
    assert.match(content, /visible/);
    assert.doesNotMatch(content, /private/);
  });
}

for (const notes of ['=1+1', '+39 055', '-2', '@SUM(A1)', ' =1', '=1\n+2', '007']) {
  test(`the CSV cell ${JSON.stringify(notes)} stays text in a spreadsheet`, async () => {
    const content = await writePeopleCsv(
      [withDefaults('people', { fullName: 'Zoë', notes })],
      options,
    );
    assert.equal(Papa.parse(content, { header: true, delimiter: ',' }).data[0].Notes, `'${notes}`);
  });
}
