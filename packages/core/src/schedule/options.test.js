import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildEvent, createSchedule, parseInterval } from '../../../../test/schedule/fixtures.js';
import { getNextOptionOrder, getOptionRank, getRivalOptions, planOptionReorder } from './index.js';

const MORNING = parseInterval('10:00', '12:00');

function buildOption(id, optionOrder, { interval = MORNING, booking = 'option' } = {}) {
  return buildEvent(id, interval, { people: { amara: { booking, optionOrder } } });
}

test('releasing the first option promotes the second without another write', () => {
  const second = buildOption('second', 2);
  const { index, store } = createSchedule({ events: [buildOption('first', 1), second] });
  assert.equal(getOptionRank(index, second, 'amara'), 2);
  store.setRecord('events', 'first', buildOption('first', 1, { booking: 'released' }));
  assert.equal(getOptionRank(index, second, 'amara'), 1);
});

test('an unsaved option without an order ranks last', () => {
  const { index } = createSchedule({ events: [buildOption('saved', 7)] });
  assert.equal(getOptionRank(index, buildOption(undefined, null), 'amara'), 2);
});

test('the next order follows options on other dates, which a later move could overlap', () => {
  const interval = parseInterval('2028-01-01T10:00', '2028-01-01T11:00');
  const { index } = createSchedule({
    events: [buildOption('near', 1), buildOption('far', 5, { interval })],
  });
  assert.equal(getNextOptionOrder(index, 'amara'), 6);
});

test('a reorder gives the requested rank and keeps the order of the rivals', () => {
  const ordersArbitrary = fc.array(fc.option(fc.integer({ min: -2, max: 3 })), {
    minLength: 2,
    maxLength: 6,
  });
  const property = fc.property(ordersArbitrary, fc.nat(), (orders, rankSeed) => {
    const events = orders.map((order, position) => buildOption(`event${position}`, order));
    const { index, store } = createSchedule({ events });
    const rank = (rankSeed % events.length) + 1;
    const getMovedEvent = () => store.getRecord('events', 'event1');
    const getRivalIds = () => getRivalOptions(index, getMovedEvent(), 'amara').map(({ id }) => id);
    const rivalIdsBefore = getRivalIds();

    for (const { event, optionOrder } of planOptionReorder(index, getMovedEvent(), 'amara', rank)) {
      store.setRecord('events', event.id, buildOption(event.id, optionOrder));
    }

    assert.equal(getOptionRank(index, getMovedEvent(), 'amara'), rank);
    assert.deepEqual(getRivalIds(), rivalIdsBefore);
  });
  fc.assert(property, { seed: 1, numRuns: 300 });
});

test('an option in a shared copy has no rank', () => {
  const sharedCopy = { ...buildOption('shared', undefined), shared: true };
  const { index } = createSchedule({ events: [sharedCopy] });
  assert.equal(getOptionRank(index, sharedCopy, 'amara'), null);
});
