import { isActiveAdmin } from '@callboard/core/accounts';
import {
  getParentReference,
  getRecordKey,
  getReferencedRecords,
  operationSchema,
} from '@callboard/core/operations';
import { pickBy, uniqBy } from 'es-toolkit';
import { FieldValue } from 'firebase-admin/firestore';
import { deletePendingInvite, readAccountsOfPeople } from '../accounts/accountStore.js';
import { encodeDocument, isValidId, readDocuments, readQuery } from '../database/documents.js';
import { queryActiveAdmins } from '../database/queries.js';
import {
  getAccountRef,
  getCollectionRef,
  getReceiptRef,
  getRecordRef,
} from '../database/references.js';
import { affectsAccount } from './linkedAccount.js';

function listRequiredRecords(operation) {
  const fieldDefs = getReferencedRecords(operation).filter(
    ({ collection }) => collection === 'fieldDefs',
  );
  return [operation, getParentReference(operation), ...fieldDefs].filter((reference) =>
    isValidId(reference?.recordId),
  );
}

async function readLinkedAccounts(transaction, agencyId, operations) {
  const personIds = operations.filter(affectsAccount).map(({ recordId }) => recordId);
  const accounts = await readAccountsOfPeople(agencyId, personIds, transaction);
  if (!accounts.some(isActiveAdmin)) return accounts;
  return [...accounts, ...(await readQuery(queryActiveAdmins(agencyId), transaction))];
}

/** Adding a field definition is checked against the number that already exist. */
async function readFieldDefEntries(transaction, agencyId, operations) {
  const addsFieldDef = operations.some(
    ({ collection, kind }) =>
      collection === 'fieldDefs' && (kind === 'create' || kind === 'restore'),
  );
  if (!addsFieldDef) return [];
  const fieldDefs = await readQuery(getCollectionRef(agencyId, 'fieldDefs'), transaction);
  return fieldDefs.map((fieldDef) => [
    getRecordKey({ collection: 'fieldDefs', recordId: fieldDef.id }),
    fieldDef,
  ]);
}

/** Reads the state that `planBatch` needs. Most batches take one round trip. */
export async function readBatchState(transaction, { agencyId, userId }, allOperations) {
  const operations = allOperations.filter(
    (operation) => operationSchema.safeParse(operation).success,
  );
  const references = uniqBy(operations.flatMap(listRequiredRecords), getRecordKey);
  const [callerAccount, ...documents] = await readDocuments(
    [
      getAccountRef(agencyId, userId),
      ...operations.map(({ id }) => getReceiptRef(agencyId, userId, id)),
      ...references.map(({ collection, recordId }) => getRecordRef(agencyId, collection, recordId)),
    ],
    transaction,
  );
  const receipts = documents.slice(0, operations.length);
  const records = documents.slice(operations.length);
  const accounts = [
    callerAccount,
    ...(await readLinkedAccounts(transaction, agencyId, operations)),
  ];
  return {
    accounts: new Map(accounts.filter(Boolean).map((account) => [account.id, account])),
    receipts: new Map(operations.map(({ id }, index) => [id, receipts[index]])),
    records: new Map([
      ...references.map((reference, index) => [getRecordKey(reference), records[index]]),
      ...(await readFieldDefEntries(transaction, agencyId, operations)),
    ]),
  };
}

function listChanges(storedEntries, plannedEntries) {
  return [...storedEntries]
    .map(([key, stored]) => ({ key, stored, planned: plannedEntries.get(key) }))
    .filter(({ stored, planned }) => stored !== planned);
}

function writeRecord(transaction, ref, stored, planned) {
  // Records are immutable, so a field that no operation changed keeps its identity.
  const changedFields = pickBy(planned, (value, field) => value !== stored?.[field]);
  const data = { ...encodeDocument(changedFields), updatedAt: FieldValue.serverTimestamp() };
  if (stored) transaction.update(ref, data);
  else transaction.create(ref, data);
}

/** Writes the difference between two states, with one write for each changed document. */
export function writeBatchState(transaction, { agencyId, userId }, storedState, plannedState) {
  for (const { key, stored, planned } of listChanges(storedState.records, plannedState.records)) {
    const [collection, recordId] = key.split('/');
    writeRecord(transaction, getRecordRef(agencyId, collection, recordId), stored, planned);
  }
  for (const { key, planned } of listChanges(storedState.receipts, plannedState.receipts)) {
    transaction.create(getReceiptRef(agencyId, userId, key), {
      ...planned,
      createdAt: FieldValue.serverTimestamp(),
    });
  }
  for (const { key, stored, planned } of listChanges(storedState.accounts, plannedState.accounts)) {
    if (planned) transaction.set(getAccountRef(agencyId, key), encodeDocument(planned));
    else deletePendingInvite(transaction, stored);
  }
}
