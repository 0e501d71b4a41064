import { AGENCY_FORMAT_VERSION, encodeRecord } from '../records/index.js';

const convertTimes = (record) => encodeRecord(record, (time) => new Date(time).toISOString());

function createHeader(format, now) {
  return { format, formatVersion: AGENCY_FORMAT_VERSION, exportedAt: new Date(now).toISOString() };
}

/**
 * Resolves to the JSON of a whole agency, with one record per line. `fetchPage({ cursor })` resolves
 * to `{ collection, records, nextCursor }`. `onProgress` gets the number of records so far.
 */
export async function writeAgencyArchive(fetchPage, { now, onProgress }) {
  const linesByCollection = new Map();
  let recordCount = 0;
  let cursor = null;
  do {
    const { collection, records, nextCursor } = await fetchPage(cursor ? { cursor } : {});
    if (!linesByCollection.has(collection)) linesByCollection.set(collection, []);
    // Serialising page by page keeps the screen responding and frees each page's objects.
    linesByCollection
      .get(collection)
      .push(...records.map((record) => JSON.stringify(convertTimes(record))));
    recordCount += records.length;
    onProgress(recordCount);
    cursor = nextCursor;
  } while (cursor);

  const members = [
    ...Object.entries(createHeader('callboard-agency', now)).map(
      ([key, value]) => `"${key}": ${JSON.stringify(value)}`,
    ),
    ...[...linesByCollection].map(
      ([collection, lines]) => `"${collection}": [\n${lines.join(',\n')}\n]`,
    ),
  ];
  return `{\n${members.join(',\n')}\n}\n`;
}

/** Returns the JSON of all that is held on a person. Each value of `data` is a record, a list or null. */
export function writePersonArchive(data, now) {
  const sections = Object.entries(data).map(([name, value]) => [
    name,
    Array.isArray(value) ? value.map(convertTimes) : value && convertTimes(value),
  ]);
  const archive = { ...createHeader('callboard-person', now), ...Object.fromEntries(sections) };
  return `${JSON.stringify(archive, null, 2)}\n`;
}
