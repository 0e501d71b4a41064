import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { foldText, formatCount, getInitials, getShortName, parseDecimal } from './index.js';

for (const [text, expected] of [
  ['Álvaro', 'alvaro'],
  ['Łukasz', 'lukasz'],
  ['Søren', 'soren'],
  ['İpek Işık', 'ipek isik'],
  ['Nguyễn Đặng', 'nguyen dang'],
  ['Zoe\u0308 Strauß', 'zoe strauss'],
  ['O’Brien', "o'brien"],
  ['ΝΊΚΟΣ', 'νικοσ'],
  ['黒田 芽衣', '黒田 芽衣'],
]) {
  test(`foldText folds ${text}`, () => assert.equal(foldText(text), expected));
}

for (const [text, expected] of [
  ['177,5', 177.5],
  [' 250 ', 250],
  ['-0,125', -0.125],
  ['1,500', 1500],
  ['1.500', 1.5],
  ['1.234,56', 1234.56],
  ['1,234.56', 1234.56],
  ['12\u202f000', 12000],
  ["1'000'000", 1000000],
]) {
  test(`parseDecimal reads "${text}"`, () => assert.equal(parseDecimal(text), expected));
}

for (const text of ['', 'abc', '12abc', '1e3', '0x10', '1,2,3', 'Infinity', '.']) {
  test(`parseDecimal refuses "${text}"`, () => assert.equal(parseDecimal(text), null));
}

test('parseDecimal reads any amount as five locales format it', () => {
  const locales = fc.constantFrom('en-US', 'de-DE', 'fr-FR', 'de-CH', 'it-IT');
  fc.assert(
    fc.property(fc.integer(), locales, (cents, locale) => {
      const text = (cents / 100).toLocaleString(locale, { minimumFractionDigits: 2 });
      assert.equal(parseDecimal(text), cents / 100);
    }),
    { seed: 1 },
  );
});

for (const [fullName, initials, shortName] of [
  ['Amara Okafor', 'AO', 'Amara O.'],
  ['Harbor & Vale', 'HV', 'Harbor V.'],
  ['élodie de la (Cruz)', 'ÉC', 'élodie C.'],
  ['Iman', 'I', 'Iman'],
  ['𠮷田', '𠮷', '𠮷田'],
  ['', '?', ''],
]) {
  test(`abbreviates the name "${fullName}"`, () => {
    assert.deepEqual([getInitials(fullName), getShortName(fullName)], [initials, shortName]);
  });
}

test('formatCount chooses the noun and groups thousands', () => {
  assert.deepEqual(
    [formatCount(0, 'event'), formatCount(1, 'event'), formatCount(16000, 'person', 'people')],
    ['0 events', '1 event', '16,000 people'],
  );
});
