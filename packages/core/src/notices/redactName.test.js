import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { redactName } from './index.js';

for (const [description, text, fullName, expected] of [
  ['ignores case and spacing', 'Ask ZOË  LUND’s agent', 'Zoë Lund', 'Ask [erased]’s agent'],
  ['keeps a longer name', 'Zoë Lundqvist', 'Zoë Lund', 'Zoë Lundqvist'],
  ['finds a name in text without spaces', '田中芽衣さんの撮影', '田中芽衣', '[erased]さんの撮影'],
  ['keeps the text for a blank name', 'Call time moved', '', 'Call time moved'],
]) {
  test(`redactName ${description}`, () => assert.equal(redactName(text, fullName), expected));
}

test('redactName matches a name with any characters literally', () => {
  const nameArbitrary = fc.string().map((text) => `Q${text}`.trim());
  const property = fc.property(nameArbitrary, (fullName) => {
    assert.equal(redactName(`${fullName} with ${fullName}`, fullName), '[erased] with [erased]');
  });
  fc.assert(property, { seed: 7 });
});
