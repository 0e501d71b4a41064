import assert from 'node:assert/strict';
import { test } from 'node:test';
import { previewFile } from '../../../../../test/files/index.js';

const HEADER = 'Name,Email,Phone,Height\n';
const ZOE = { id: 'zoe', fullName: 'Zoë Lund', email: 'zoe@example.com', phone: '+44 7700 900123' };
const ROSTER = `${HEADER}Zoë Lund,zoe@example.com,,178\nAnna,,,175\nAnna,,,180\n`;

for (const [description, row, expectedNewCount] of [
  ['the same name without accents', 'ZOE LUND,,,', 0],
  ['the name reversed', '"Lund, Zoë",,,', 0],
  ['a longer name and the same e-mail', 'Zoë Maria Lund,ZOE@example.com,,', 0],
  ['a new e-mail and the same phone in national form', 'Zoë Lund,z@example.org,07700 900123,', 0],
  ['a sibling who shares the e-mail', 'Ida Lund,zoe@example.com,,', 1],
  ['a namesake with another e-mail', 'Zoë Lund,z@example.org,,', 1],
]) {
  test(`adds ${expectedNewCount} for ${description}`, async () => {
    const { newRecords, duplicates } = await previewFile(HEADER + row, { people: [ZOE] });
    assert.deepEqual(
      [newRecords.length, duplicates.length],
      [expectedNewCount, 1 - expectedNewCount],
    );
  });
}

test('adds namesakes whose rows differ', async () => {
  const { records } = await previewFile(ROSTER);
  assert.equal(new Set(records.map(({ id }) => id)).size, 3);
});

test('matches a person to only one of two namesakes', async () => {
  const { values } = await previewFile(ROSTER, { people: [ZOE, { id: 'anna', fullName: 'Anna' }] });
  assert.deepEqual(
    values.map(({ sizes }) => sizes),
    [{ height_cm: 180 }],
  );
});

test('adds a repeated row once', async () => {
  const { duplicates } = await previewFile(`${ROSTER}Anna,,,175\n`);
  assert.deepEqual(
    duplicates.map(({ duplicateOf }) => duplicateOf),
    ['Same as Row 3'],
  );
});

test('adds nobody on a second import', async () => {
  const { records } = await previewFile(ROSTER);
  assert.deepEqual((await previewFile(ROSTER, { people: records })).newRecords, []);
});

test('recognises people who were renamed after the first import', async () => {
  const { records } = await previewFile(ROSTER);
  const people = records.map((person) => ({ ...person, fullName: 'Renamed', email: null }));
  assert.deepEqual((await previewFile(ROSTER, { people })).newRecords, []);
});

test('adds deleted people again under unused ids', async () => {
  const people = (await previewFile(ROSTER)).records.map((person) => ({
    ...person,
    deleted: true,
  }));
  const { records } = await previewFile(ROSTER, { people });
  assert.equal(new Set([...people, ...records].map(({ id }) => id)).size, 6);
});
