import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  buildEvent,
  createSchedule,
  parseLocalTime,
  TEST_DAY,
} from '../../../../test/schedule/fixtures.js';
import { addDays, createAllDayInterval } from '../time/index.js';
import { createEventSearch } from './index.js';

const getDayInterval = (dayOffset) => createAllDayInterval(addDays(TEST_DAY, dayOffset));

const LOOKBOOK = buildEvent('lookbook', getDayInterval(1), {
  title: 'Spring lookbook',
  location: 'Café Søren',
  people: { lukasz: {}, mei: { booking: 'released' } },
});

function createSearch(events = [LOOKBOOK]) {
  const people = [
    { id: 'lukasz', fullName: 'Łukasz Wójcik' },
    { id: 'mei', fullName: 'Mei Kuroda' },
  ];
  const { index, store } = createSchedule({ events, people });
  const search = createEventSearch(index);
  function findIds(query, limit = 10) {
    const { upcoming, past } = search.findEvents(query, { now: parseLocalTime('12:00'), limit });
    return [...upcoming, ...past].map(({ id }) => id);
  }
  return { index, store, search, findIds };
}

for (const query of ['LOOK', 'cafe soren', 'lukasz', ' wojcik  spring ']) {
  test(`"${query}" matches regardless of field, case and accents`, () => {
    assert.deepEqual(createSearch().findIds(query), ['lookbook']);
  });
}

test('every term must match', () => {
  assert.deepEqual(createSearch().findIds('spring denim'), []);
});

test('a released participant does not match', () => {
  assert.deepEqual(createSearch().findIds('kuroda'), []);
});

test('results list upcoming events first, then past ones, each nearest first', () => {
  const events = [-9, -1, 0, 2, 30].map((offset) =>
    buildEvent(`day${offset}`, getDayInterval(offset)),
  );
  assert.deepEqual(createSearch(events).findIds('day'), [
    'day0',
    'day2',
    'day30',
    'day-1',
    'day-9',
  ]);
});

test('deleting characters brings back a match that the longer query ruled out', () => {
  const { findIds } = createSearch();
  assert.deepEqual([findIds('springs'), findIds('spring')], [[], ['lookbook']]);
});

test('an edited event matches a query that had ruled out its day', () => {
  const { store, findIds } = createSearch();
  findIds('autumn');
  store.setRecord('events', 'lookbook', { ...LOOKBOOK, title: 'Autumn lookbook' });
  assert.deepEqual(findIds('autumn'), ['lookbook']);
});

test('a renamed person matches by the new name only', () => {
  const { store, findIds } = createSearch();
  findIds('nowak');
  store.setRecord('people', 'lukasz', { id: 'lukasz', fullName: 'Łukasz Nowak' });
  assert.deepEqual([findIds('nowak'), findIds('wojcik')], [['lookbook'], []]);
});

test('a search stops reading events at its limit', (context) => {
  const events = Array.from({ length: 500 }, (_, offset) =>
    buildEvent(`day${offset}`, getDayInterval(offset)),
  );
  const { index, findIds } = createSearch(events);
  const { mock } = context.mock.method(index, 'getParticipantNames');
  assert.equal(findIds('day', 5).length, 5);
  assert.ok(mock.callCount() < 20, `read ${mock.callCount()} events`);
});

test('a search on a warm cache reads no event again', (context) => {
  const { index, search, findIds } = createSearch();
  assert.equal(search.warmCache(10), false);
  const { mock } = context.mock.method(index, 'getParticipantNames');
  findIds('spring');
  assert.equal(mock.callCount(), 0);
});
