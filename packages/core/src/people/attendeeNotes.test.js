import assert from 'node:assert/strict';
import { test } from 'node:test';
import { removeAttendee } from './index.js';

const PERSON = { fullName: 'Zoë Lund', email: 'zoe@example.com' };

for (const [description, agencyNotes, expected = agencyNotes] of [
  ['removes a match by e-mail', 'Declined: Z. Lund (Zoe@example.com), Mei', 'Declined: Mei'],
  ['removes a line that becomes empty', 'Rate 900\nNot in People: Zoë Lund', 'Rate 900'],
  ['keeps a namesake', 'Declined: Zoë Lund (anna.zoe@example.com)'],
  ['keeps a line that a booker typed', 'Call Zoë Lund, Mei'],
]) {
  test(`removeAttendee ${description}`, () =>
    assert.equal(removeAttendee(agencyNotes, PERSON), expected));
}
