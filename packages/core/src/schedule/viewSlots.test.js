import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assignViewSlots } from './viewSlots.js';

test('a key keeps its slot when another key is removed', () => {
  assert.deepEqual(assignViewSlots(['a', 'b', 'c'], ['c', 'a']), ['a', undefined, 'c']);
});

test('new keys fill the free slots before any slot is added', () => {
  assert.deepEqual(assignViewSlots([undefined, 'a', 'b'], ['x', 'y', 'z', 'a']), [
    'x',
    'a',
    'y',
    'z',
  ]);
});
