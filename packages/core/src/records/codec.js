import { dropMalformedEntries } from './malformedEntries.js';
import { packParticipants, unpackParticipants } from './packedParticipants.js';

const TIMESTAMP_FIELDS = [
  'start',
  'end',
  'createdAt',
  'updatedAt',
  'deletedAt',
  'sentAt',
  'expiresAt',
  'closedAt',
  'purgedThrough',
];

/** Converts epoch milliseconds with `toTimestamp`, which each Firestore SDK supplies. */
export function encodeRecord(record, toTimestamp) {
  const data = record.shared && record.participants ? packParticipants(record) : { ...record };
  for (const field of TIMESTAMP_FIELDS) {
    if (typeof data[field] === 'number') data[field] = toTimestamp(data[field]);
  }
  return data;
}

/** Converts the data of a Firestore document to a plain JSON record. */
export function decodeRecord(data) {
  const record = data.packedParticipants ? unpackParticipants(data) : { ...data };
  for (const field of TIMESTAMP_FIELDS) {
    // The web SDK returns fractions of a millisecond and the Admin SDK does not.
    if (record[field]) record[field] = Math.floor(record[field].toMillis());
  }
  dropMalformedEntries(record);
  return record;
}
