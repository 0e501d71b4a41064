import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writeAgencyArchive, writePersonArchive } from './index.js';

const TIME = Date.UTC(2027, 0, 8);
const ISO_TIME = '2027-01-08T00:00:00.000Z';

test('the agency archive joins all pages by collection', async () => {
  const pages = [
    { collection: 'events', records: [{ id: 'a', start: TIME }], nextCursor: 1 },
    { collection: 'events', records: [{ id: 'b' }], nextCursor: 2 },
    { collection: 'people', records: [], nextCursor: null },
  ];
  const content = await writeAgencyArchive(async ({ cursor = 0 }) => pages[cursor], {
    now: TIME,
    onProgress() {},
  });
  assert.deepEqual(JSON.parse(content), {
    format: 'callboard-agency',
    formatVersion: 1,
    exportedAt: ISO_TIME,
    events: [{ id: 'a', start: ISO_TIME }, { id: 'b' }],
    people: [],
  });
});

test("a person's archive has ISO times in records and lists", () => {
  const data = { person: { createdAt: TIME }, account: null, events: [{ start: TIME }] };
  const { person, account, events } = JSON.parse(writePersonArchive(data, TIME));
  assert.deepEqual(
    [person, account, events],
    [{ createdAt: ISO_TIME }, null, [{ start: ISO_TIME }]],
  );
});
