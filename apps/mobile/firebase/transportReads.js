import { decodeRecord } from '@callboard/core/records';
import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';

// Without metadata changes, a listener does not report that its cached result has been confirmed.
const LISTENER_OPTIONS = { includeMetadataChanges: true };

function getRangeConstraints({ field, from, to }) {
  const constraints = [where(field, '>=', Timestamp.fromMillis(from)), orderBy(field)];
  if (Number.isFinite(to)) constraints.push(where(field, '<', Timestamp.fromMillis(to)));
  return constraints;
}

function getPageConstraints({ size, after }, range) {
  const constraints = [orderBy(documentId()), limit(size)];
  if (!after) return constraints;
  const position = range ? [Timestamp.fromMillis(after[range.field]), after.id] : [after.id];
  return [...constraints, startAfter(...position)];
}

function buildQuery(agencyRef, { collection: collectionName, filters, range, page }) {
  return query(
    collection(agencyRef, collectionName),
    ...filters.map(({ field, value }) => where(field, '==', value)),
    ...(range ? getRangeConstraints(range) : []),
    ...(page ? getPageConstraints(page, range) : []),
  );
}

export async function fetchQuery(agencyRef, description) {
  const snapshot = await getDocsFromServer(buildQuery(agencyRef, description));
  return snapshot.docs.map((document) => decodeRecord(document.data()));
}

export function watchQuery(agencyRef, description, observer) {
  // A cached snapshot can be incomplete, so its changes wait for the next confirmed one.
  const unconfirmedChanges = new Map();

  function handleSnapshot(snapshot) {
    for (const change of snapshot.docChanges()) unconfirmedChanges.set(change.doc.id, change);
    if (snapshot.metadata.fromCache) return;
    const records = [];
    const removedIds = [];
    for (const { type, doc } of unconfirmedChanges.values()) {
      if (type === 'removed') removedIds.push(doc.get('id'));
      else records.push(decodeRecord(doc.data()));
    }
    unconfirmedChanges.clear();
    observer.onSnapshot({ records, removedIds });
  }

  const firestoreQuery = buildQuery(agencyRef, description);
  return onSnapshot(firestoreQuery, LISTENER_OPTIONS, handleSnapshot, observer.onError);
}

export function watchDocument(documentRef, observer) {
  function handleSnapshot(snapshot) {
    const { fromCache } = snapshot.metadata;
    observer.onConnectionChange?.(!fromCache);
    if (fromCache) return;
    observer.onSnapshot(
      snapshot.exists() ? { ...decodeRecord(snapshot.data()), id: snapshot.id } : null,
    );
  }
  return onSnapshot(documentRef, LISTENER_OPTIONS, handleSnapshot, observer.onError);
}
