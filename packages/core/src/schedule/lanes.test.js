import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { packLanes } from './lanes.js';

const MIN_LENGTH = 3;

const itemsArbitrary = fc
  .array(fc.tuple(fc.nat(60), fc.integer({ min: MIN_LENGTH, max: 25 })), {
    maxLength: 25,
    size: 'max',
  })
  .map((pairs) => pairs.map(([start, length], id) => ({ id, start, end: start + length })));

function checkPacking(assertPacking) {
  const property = fc.property(
    itemsArbitrary,
    fc.integer({ min: 1, max: 12 }),
    (items, maxLaneCount) => {
      assertPacking({
        items,
        maxLaneCount,
        blocks: packLanes(items, { maxLaneCount, overflowLength: MIN_LENGTH }),
      });
    },
  );
  fc.assert(property, { seed: 1, numRuns: 300 });
}

test('every item is in exactly one block', () => {
  checkPacking(({ items, blocks }) => {
    const packedItems = blocks
      .flatMap((block) => block.items)
      .sort((first, second) => first.id - second.id);
    assert.deepEqual(packedItems, items);
  });
});

test('blocks that overlap in time are in different lanes of equal width', () => {
  checkPacking(({ blocks }) => {
    for (const [position, first] of blocks.entries()) {
      assert.ok(first.lane < first.laneCount);
      for (const second of blocks.slice(position + 1)) {
        if (first.end <= second.start || second.end <= first.start) continue;
        assert.notEqual(first.lane, second.lane);
        assert.equal(first.laneCount, second.laneCount);
      }
    }
  });
});

test('the lane count is the deepest overlap, and items overflow only beyond the maximum', () => {
  checkPacking(({ items, blocks, maxLaneCount }) => {
    const depths = items.map(
      ({ start }) => items.filter((item) => item.start <= start && start < item.end).length,
    );
    const maxDepth = Math.max(0, ...depths);
    assert.equal(
      Math.max(0, ...blocks.map((block) => block.laneCount)),
      Math.min(maxDepth, maxLaneCount),
    );
    assert.equal(
      blocks.some((block) => block.isOverflow),
      maxDepth > maxLaneCount,
    );
  });
});

test('a regular block has the extent of its one item', () => {
  checkPacking(({ blocks }) => {
    for (const { start, end, items } of blocks.filter((block) => !block.isOverflow)) {
      assert.deepEqual(items, [{ id: items[0].id, start, end }]);
    }
  });
});

test('no block is shorter than the shortest item can be', () => {
  checkPacking(({ blocks }) =>
    assert.ok(blocks.every(({ start, end }) => end - start >= MIN_LENGTH)),
  );
});
