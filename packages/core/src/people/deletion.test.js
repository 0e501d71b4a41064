import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '../records/index.js';
import { describePersonDeletion, getRemainingRetentionDays } from './index.js';

for (const [eventCount, expected] of [
  [{ count: 3, isExact: true }, /removed from 3 events\./],
  [{ count: 1, isExact: false }, /removed from at least 1 event\./],
  [{ count: 0, isExact: true }, /not on any events/],
  [{ count: 0, isExact: false }, /any older events/],
]) {
  test(`describes the count ${JSON.stringify(eventCount)}`, () => {
    assert.match(describePersonDeletion({ accountState: null }, eventCount), expected);
  });
}

test('warns that an active account will be disabled', () => {
  assert.match(
    describePersonDeletion({ accountState: 'active' }, { count: 0, isExact: true }),
    /account will be disabled/,
  );
});

test('remaining retention stays between 0 and 30 days', () => {
  const remainingDays = [-2, 0, 1.5, 29.9, 31].map((days) =>
    getRemainingRetentionDays({ deletedAt: 0 }, days * DAY_MS),
  );
  assert.deepEqual(remainingDays, [30, 30, 29, 1, 0]);
});
