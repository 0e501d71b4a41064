import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import {
  formatInviteCode,
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  inviteAddressSchema,
  inviteCodeSchema,
} from './index.js';

test('a code has at least 60 bits', () => {
  assert.ok(INVITE_CODE_LENGTH * Math.log2(new Set(INVITE_CODE_ALPHABET).size) >= 60);
});

test('every formatted code parses back to itself', () => {
  const codeArbitrary = fc.string({
    unit: fc.constantFrom(...INVITE_CODE_ALPHABET),
    minLength: INVITE_CODE_LENGTH,
    maxLength: INVITE_CODE_LENGTH,
  });
  fc.assert(
    fc.property(codeArbitrary, (code) => inviteCodeSchema.parse(formatInviteCode(code)) === code),
    { seed: 1 },
  );
});

test('a code is formatted in groups of four', () => {
  assert.equal(formatInviteCode('7K2M9XQD01BT'), '7K2M-9XQD-01BT');
});

for (const text of [
  '7k2m9xqd01bt',
  ' 7K2M 9XQD\u00a001BT.\n',
  '7K2M–9XQD—01BT',
  '7K2M-9XQD-OlBT',
  '７Ｋ２Ｍ-9XQD-oIBT',
]) {
  test(`${JSON.stringify(text)} parses to the canonical code`, () => {
    assert.equal(inviteCodeSchema.parse(text), '7K2M9XQD01BT');
  });
}

test('an incomplete code is refused', () => {
  assert.equal(inviteCodeSchema.safeParse('7K2M-9XQD').success, false);
});

test('an address must suit its channel', () => {
  const isValid = (channel, to) => inviteAddressSchema.safeParse({ channel, to }).success;
  assert.deepEqual(
    [isValid('sms', '+44 (0)7700 900-123'), isValid('sms', 'noor1234567@example.com')],
    [true, false],
  );
  assert.deepEqual(
    [isValid('mail', ' Noor@Example.com '), isValid('mail', '07700900123')],
    [true, false],
  );
});
