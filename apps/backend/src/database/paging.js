import { getFirestore } from 'firebase-admin/firestore';

const PAGE_SIZE = 200;

/** Yields the document snapshots of `query` one page at a time, so that memory stays bounded. */
export async function* readPages(query) {
  let { docs } = await query.limit(PAGE_SIZE).get();
  while (docs.length > 0) {
    yield docs;
    if (docs.length < PAGE_SIZE) return;
    ({ docs } = await query.startAfter(docs.at(-1)).limit(PAGE_SIZE).get());
  }
}

/** Calls `addWrite(batch, snapshot)` for each result of `query`, and commits each page. */
export async function writeInPages(query, addWrite) {
  for await (const snapshots of readPages(query)) {
    const batch = getFirestore().batch();
    for (const snapshot of snapshots) addWrite(batch, snapshot);
    await batch.commit();
  }
}

export function deleteInPages(query) {
  return writeInPages(query, (batch, { ref }) => batch.delete(ref));
}
