import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { durationInputSchema, formatDuration, parseDuration } from './duration.js';

for (const text of ['90', ' 90 mins', '1h30', '1:30', '1.5 hours', '1,5h', '1 H 30 Min']) {
  test(`"${text}" is 90 minutes`, () => {
    assert.equal(parseDuration(text), 90);
  });
}

for (const text of ['', 'abc', '-5', '1.5', 'h', '30 min 1 h', '9'.repeat(100_000)]) {
  test(`"${text.slice(0, 12)}" is not a duration`, () => {
    assert.equal(parseDuration(text), null);
  });
}

test('a formatted duration parses back to the same minutes', () => {
  const property = fc.property(fc.integer({ min: 1, max: 20_160 }), (minutes) => {
    assert.equal(durationInputSchema.parse(formatDuration(minutes)), minutes);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

for (const [text, expected] of [
  ['0', 'Enter a duration of at least 1 minute'],
  ['14 days 1 min', 'An event can last at most 14 days'],
  ['soon', 'Enter minutes, such as 90, or hours, such as 1 h 30'],
]) {
  test(`the duration input refuses "${text}"`, () => {
    assert.equal(durationInputSchema.safeParse(text).error.issues[0].message, expected);
  });
}
