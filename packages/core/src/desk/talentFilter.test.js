import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { withDefaults } from '../records/index.js';
import { formatSize } from '../sizes/index.js';
import { filterTalents, groupByAvailability, parseSizeRange, parseSizeRanges } from './index.js';

const createTalent = (id, values) => withDefaults('people', { id, ...values });
const TALENTS = [
  createTalent('amara', {
    sizes: { height_cm: 175 },
    tags: ['Women', 'Main'],
    custom: { base: 'Milan' },
  }),
  createTalent('jonas', {
    sizes: { height_cm: 180.5 },
    tags: ['Men', 'Main'],
    custom: { base: 'Paris' },
  }),
  createTalent('mei', { sizes: { height_cm: 180 }, tags: ['Women'], custom: { base: 'Tokyo' } }),
  createTalent('noor'),
];

function listMatchingIds({ sizes = {}, tags = [], optionsByFieldId = {} }, talents = TALENTS) {
  const sizeRanges = parseSizeRanges(sizes, 'metric');
  return filterTalents(talents, { sizeRanges, tags, optionsByFieldId }).map(({ id }) => id);
}

test('a size range includes both bounds', () => {
  assert.deepEqual(listMatchingIds({ sizes: { height_cm: { min: '175', max: '180' } } }), [
    'amara',
    'mei',
  ]);
});

test('a blank range keeps talents without that size', () => {
  assert.equal(
    listMatchingIds({ sizes: { height_cm: { min: '', max: ' ' } } }).length,
    TALENTS.length,
  );
});

test('a height matches a range of its own value as shown in feet and inches', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1000, max: 2200 }), (heightMm) => {
      const talent = createTalent('amara', { sizes: { height_cm: heightMm / 10 } });
      const text = formatSize('height_cm', heightMm / 10, 'imperial');
      assert.deepEqual(
        listMatchingIds({ sizes: { height_cm: { min: text, max: text } } }, [talent]),
        ['amara'],
      );
    }),
    { seed: 20270108, numRuns: 500 },
  );
});

test('a maximum below the minimum is an error', () => {
  assert.equal(
    parseSizeRange('height_cm', { min: '180', max: '175' }, 'metric').errors.max,
    'Must not be below the minimum',
  );
});

test('a talent must have every selected tag', () => {
  assert.deepEqual(listMatchingIds({ tags: ['Women', 'Main'] }), ['amara']);
});

test('a select field matches any selected option', () => {
  assert.deepEqual(listMatchingIds({ optionsByFieldId: { base: ['Milan', 'Paris'] } }), [
    'amara',
    'jonas',
  ]);
});

test('talents without a booking are grouped as free', () => {
  const { free } = groupByAvailability(
    TALENTS,
    new Map([
      ['amara', 'booked'],
      ['mei', 'option'],
    ]),
  );
  assert.deepEqual(
    free.map(({ id }) => id),
    ['jonas', 'noor'],
  );
});
