import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DEFAULT_EVENT_TYPES, EVENT_TYPE_COLORS } from '../records/index.js';
import { createEventTypeFormSchema, getLeastUsedColor, sortEventTypes } from './eventTypes.js';

test('default types sort before added ones', () => {
  const addedTypes = [
    { id: 'b', name: 'Go-see' },
    { id: 'a', name: 'Travel' },
  ];
  const expected = [...DEFAULT_EVENT_TYPES, ...addedTypes];
  assert.deepEqual(sortEventTypes([...expected].reverse()), expected);
});

test('a new type gets an unused colour', () => {
  assert.equal(getLeastUsedColor(DEFAULT_EVENT_TYPES), EVENT_TYPE_COLORS.Pink);
});

test('a name is refused only if another type has it', () => {
  const values = { name: ' SHOOT ', color: EVENT_TYPE_COLORS.Red };
  const isValid = (editedTypeId) =>
    createEventTypeFormSchema(DEFAULT_EVENT_TYPES, editedTypeId).safeParse(values).success;
  assert.deepEqual([isValid(undefined), isValid('show'), isValid('shoot')], [false, false, true]);
});
