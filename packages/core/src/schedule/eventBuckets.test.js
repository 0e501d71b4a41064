import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildEvent } from '../../../../test/schedule/fixtures.js';
import { DAY_MS } from '../records/index.js';
import { ALL_TIME } from '../time/index.js';
import { createEventBuckets } from './eventBuckets.js';

const getUtcDayInterval = (day) => ({ start: day * DAY_MS, end: (day + 1) * DAY_MS });

/** Indexes one event on each of `dayCount` days, and queries each day by person. */
function createQueriedBuckets(dayCount) {
  const events = Array.from({ length: dayCount }, (_, day) =>
    buildEvent(`shoot-${day}`, getUtcDayInterval(day)),
  );
  const eventBuckets = createEventBuckets(events);
  for (const event of events) eventBuckets.getBookings(event, 'amara');
  return eventBuckets;
}

function countGroupedBuckets(eventBuckets) {
  return eventBuckets.getBuckets(ALL_TIME).filter((bucket) => bucket.eventsByPerson !== null)
    .length;
}

test('the number of cached groupings does not grow with the days queried', () => {
  assert.equal(
    countGroupedBuckets(createQueriedBuckets(200)),
    countGroupedBuckets(createQueriedBuckets(100)),
  );
});

test('a day whose grouping was evicted still returns its bookings', () => {
  const bookings = createQueriedBuckets(100).getBookings(getUtcDayInterval(0), 'amara');
  assert.deepEqual(
    bookings.map(({ id }) => id),
    ['shoot-0'],
  );
});
