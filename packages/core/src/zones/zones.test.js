import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { filterTimeZones, fromWallTime, isAbroad, listTimeZones, toWallTime } from './index.js';

process.env.TZ = 'Europe/Rome';

const parseUtc = (text) => Date.parse(`${text}Z`);
const JUNE_JOB = { start: parseUtc('2027-06-10T14:00'), end: parseUtc('2027-06-10T16:00') };

for (const [timeZone, wallTime, expected] of [
  [null, '2027-03-28T10:00', '2027-03-28T08:00'],
  [null, '2027-10-31T10:00', '2027-10-31T09:00'],
  ['America/New_York', '2027-06-10T10:00', '2027-06-10T14:00'],
  ['Asia/Kathmandu', '2027-06-10T10:00', '2027-06-10T04:15'],
  // Rome skips this reading and New York does not.
  ['America/New_York', '2027-03-28T02:30', '2027-03-28T06:30'],
  ['America/New_York', '2027-03-14T02:30', '2027-03-14T07:30'],
  ['America/New_York', '2027-11-07T01:30', '2027-11-07T05:30'],
]) {
  test(`${wallTime} in ${timeZone ?? 'the device zone'} is ${expected}Z`, () => {
    assert.equal(fromWallTime(parseUtc(wallTime), timeZone), parseUtc(expected));
  });
}

test('toWallTime agrees with Intl', () => {
  const zones = fc.constantFrom('America/Santiago', 'Australia/Lord_Howe', 'Asia/Kathmandu', null);
  const minutes = fc.integer({ min: Date.UTC(2024, 0) / 60_000, max: Date.UTC(2035, 0) / 60_000 });
  const property = fc.property(zones, minutes, (timeZone, minute) => {
    const time = minute * 60_000;
    const reading = new Date(time).toLocaleString('sv', { timeZone: timeZone ?? undefined });
    assert.equal(toWallTime(time, timeZone), parseUtc(reading.replace(' ', 'T')));
  });
  fc.assert(property, { seed: 1 });
});

test('an event is abroad when its clocks differ from the device', () => {
  assert.equal(isAbroad({ ...JUNE_JOB, timeZone: 'America/New_York' }), true);
});

for (const [description, values] of [
  ['has no zone', { timeZone: null }],
  ['shares the offset of the device', { timeZone: 'Europe/Paris' }],
  ['is all day', { timeZone: 'Asia/Tokyo', allDay: true }],
  ['names an unknown zone', { timeZone: 'Mars/Olympus' }],
]) {
  test(`an event that ${description} is not abroad`, () => {
    assert.equal(isAbroad({ ...JUNE_JOB, ...values }), false);
  });
}

for (const [query, expected] of [
  ['milan', 'Europe/Rome'],
  ['são paulo', 'America/Sao_Paulo'],
  [' NEW york', 'America/New_York'],
  ['lisbon', 'Europe/Lisbon'],
]) {
  test(`searching zones for "${query}" finds ${expected} first`, () => {
    assert.equal(filterTimeZones(listTimeZones(JUNE_JOB.start), query)[0].timeZone, expected);
  });
}

test('a zone is listed with its offset on the date of the event', () => {
  assert.equal(listTimeZones(JUNE_JOB.start)[0].offset, 'GMT-04:00');
  assert.equal(listTimeZones(parseUtc('2027-01-10T14:00'))[0].offset, 'GMT-05:00');
});
