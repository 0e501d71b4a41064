import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { NUMERIC_SIZE_KEYS, TEXT_SIZE_KEYS } from '../records/index.js';
import {
  convertSizeInputs,
  formatSize,
  formatSizeInputs,
  parseSize,
  parseSizeInputs,
  SIZE_DEFINITIONS,
} from './index.js';

const unitsArbitrary = fc.constantFrom('metric', 'imperial');
const sizesArbitrary = fc.dictionary(
  fc.constantFrom(...NUMERIC_SIZE_KEYS),
  fc.double({ min: 1, max: 300, noNaN: true }),
  { noNullPrototype: true },
);

test('every stored size has a definition', () => {
  assert.deepEqual(
    SIZE_DEFINITIONS.map(({ key }) => key),
    [...NUMERIC_SIZE_KEYS, ...TEXT_SIZE_KEYS],
  );
});

for (const [expected, texts] of [
  [177.5, ['177,5', '177.5', '177.5cm', '177½ CM', '1,775 m']],
  [178, ['178', '1.78', '1,78', '1m78', '1.78 metres', '178 centimeters']],
  [
    177.8,
    [
      `5'10"`,
      `5'10`,
      `5' 10''`,
      '5’10”',
      '5′10″',
      '5ft10',
      '5 feet, 10 inches',
      '5-10',
      '5 10',
      '70 in',
      '70"',
    ],
  ],
  [179.07, ['5 ft 10.5', '5 ft 10,5', `5'10½"`, `5'10 1/2"`, '5 ft. 10.5 in.']],
  [182.88, [`6'`, '6 ft', `6'0"`]],
]) {
  for (const text of texts) {
    test(`the height ${text} is ${expected} cm in either unit setting`, () => {
      assert.deepEqual(parseSize('height_cm', text, 'metric'), { value: expected });
      assert.deepEqual(parseSize('height_cm', text, 'imperial'), { value: expected });
    });
  }
}

for (const [key, text, units, expected] of [
  ['waist_cm', '24', 'imperial', 60.96],
  ['waist_cm', '24', 'metric', 24],
  ['waist_cm', '61 cm', 'imperial', 61],
  ['height_cm', '70', 'imperial', 177.8],
  ['height_cm', '1', 'metric', 1],
  ['height_cm', '300', 'metric', 300],
  ['shoe_eu', 'EU 39,5', 'imperial', 39.5],
  ['dress', ' 36 / 38 ', 'metric', '36 / 38'],
  ['hips_cm', '  ', 'metric', undefined],
]) {
  test(`${key} "${text}" in ${units} units is ${expected}`, () => {
    assert.deepEqual(parseSize(key, text, units), { value: expected });
  });
}

for (const text of ['0', '0.5', '-5', '301']) {
  test(`the height ${text} is out of range`, () => {
    assert.match(parseSize('height_cm', text, 'metric').error, /between 1 and 300/);
  });
}

for (const text of ['tall', `5'13"`, '5.9', '175-180', '1e2']) {
  test(`the height ${text} is refused with an example`, () => {
    assert.match(parseSize('height_cm', text, 'imperial').error, /such as/);
  });
}

test('a height that rounds up to a whole foot never shows 12 inches', () => {
  assert.equal(formatSize('height_cm', 182.5, 'imperial'), `6'0"`);
});

test('a length typed in quarter inches is shown as typed', () => {
  for (let inches = 10; inches <= 60; inches += 0.25) {
    const { value } = parseSize('collar_cm', String(inches), 'imperial');
    assert.equal(formatSize('collar_cm', value, 'imperial'), `${inches}"`);
  }
});

test('saving untouched sizes changes nothing, however often the units are switched', () => {
  fc.assert(
    fc.property(
      sizesArbitrary,
      unitsArbitrary,
      fc.array(unitsArbitrary),
      (sizes, units, switches) => {
        const initialState = { units, inputs: formatSizeInputs(sizes, units), exactSizes: sizes };
        const state = switches.reduce(convertSizeInputs, initialState);
        assert.deepEqual(parseSizeInputs(state.inputs, state.units, state.exactSizes), {
          sizes,
          errors: {},
        });
      },
    ),
    { seed: 1 },
  );
});

test('switching units keeps text that cannot be read', () => {
  const inputs = { ...formatSizeInputs({}, 'metric'), waist_cm: 'small' };
  const converted = convertSizeInputs({ units: 'metric', inputs, exactSizes: {} }, 'imperial');
  assert.equal(converted.inputs.waist_cm, 'small');
});
