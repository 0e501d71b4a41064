import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getOrderChanges } from './orderChanges.js';

const sortItems = (items) => [...items].sort((a, b) => a.order - b.order || a.id - b.id);
const createItems = (orders) => sortItems(orders.map((order, id) => ({ id, order })));

test('a move between distinct orders writes only the moved item', () => {
  assert.deepEqual(getOrderChanges(createItems([1, 2, 3]), 2, 1), [{ id: 2, order: 1.5 }]);
});

test('sorting after the changes gives the requested sequence, equal orders included', () => {
  const orders = fc.array(fc.integer({ min: 0, max: 4 }), { minLength: 1, maxLength: 8 });
  const property = fc.property(orders, fc.nat(), fc.nat(), (orderList, from, to) => {
    const items = createItems(orderList);
    const [fromIndex, toIndex] = [from % items.length, to % items.length];
    const expectedIds = items.map(({ id }) => id);
    expectedIds.splice(toIndex, 0, ...expectedIds.splice(fromIndex, 1));

    const changes = getOrderChanges(items, fromIndex, toIndex);
    const changedItems = items.map((item) => changes.find(({ id }) => id === item.id) ?? item);
    assert.deepEqual(
      sortItems(changedItems).map(({ id }) => id),
      expectedIds,
    );
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
