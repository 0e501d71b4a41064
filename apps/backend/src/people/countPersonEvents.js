import { isOnEvent } from '@callboard/core/records';
import { FieldPath } from 'firebase-admin/firestore';
import { requireActiveAccount, requireRecord } from '../callables/authorization.js';
import { parseInput } from '../callables/createCallable.js';
import { readQuery } from '../database/documents.js';
import { queryEventsOfPerson } from '../database/queries.js';
import { personInputSchema } from './personInput.js';

/** Counts a person's events of all time, for the confirmation before deleting the person. */
export async function countPersonEvents({ caller, data }) {
  const { personId } = parseInput(personInputSchema, data);
  await requireRecord(await requireActiveAccount(caller), 'delete', 'people', personId);
  const events = await readQuery(
    queryEventsOfPerson(caller.agencyId, personId).select(
      'deleted',
      new FieldPath('participants', personId),
    ),
  );
  return { count: events.filter((event) => !event.deleted && isOnEvent(event, personId)).length };
}
