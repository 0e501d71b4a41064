import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDialUrl, getMailUrl, getMessageUrl } from './index.js';

for (const [phone, expected] of [
  ['+44 (0)20 7946 0123', 'tel:+442079460123'],
  ['(+39) 02 555.0123', 'tel:+39025550123'],
  ['(212) 555-0123 ext. 4', 'tel:2125550123'],
  ['030 / 5550123', 'tel:0305550123'],
  ['07700 900123 / 07700 900456', 'tel:07700900123'],
  ['Mobile: 07700 900123', 'tel:07700900123'],
]) {
  test(`dials ${phone}`, () => assert.equal(getDialUrl(phone), expected));
}

test('a phone number cannot add a message body', () => {
  assert.equal(getMessageUrl('5550123?body=Hello'), 'sms:5550123');
});

test('an e-mail address cannot add headers', () => {
  assert.equal(getMailUrl('mei@example.com?subject=Hi'), 'mailto:mei@example.com%3Fsubject%3DHi');
});
