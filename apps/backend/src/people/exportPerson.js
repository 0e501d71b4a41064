import { pick } from 'es-toolkit';
import { readAccountsOfPeople } from '../accounts/accountStore.js';
import { requireAdmin } from '../callables/authorization.js';
import { parseInput } from '../callables/createCallable.js';
import { createError } from '../callables/errors.js';
import { readDocument, readQuery } from '../database/documents.js';
import { queryByPerson, queryEventsOfPerson, queryLogsByRecipient } from '../database/queries.js';
import { getRecordRef } from '../database/references.js';
import { personInputSchema } from './personInput.js';

const EVENT_FIELDS = [
  'id',
  'title',
  'typeId',
  'start',
  'end',
  'allDay',
  'timeZone',
  'location',
  'status',
  'notes',
  'deleted',
];
const NOTICE_FIELDS = ['id', 'eventId', 'message', 'sentAt'];

/** Everything held on one person. It may be handed to them, so it has no entry of anyone else. */
export async function exportPerson({ caller, data }) {
  const { personId } = parseInput(personInputSchema, data);
  const { agencyId } = await requireAdmin(caller);
  const person = await readDocument(getRecordRef(agencyId, 'people', personId));
  if (!person || person.erased) throw createError('not_found');

  const [[account = null], events, bookOuts, replies, logs] = await Promise.all([
    readAccountsOfPeople(agencyId, [personId]),
    readQuery(queryEventsOfPerson(agencyId, personId)),
    readQuery(queryByPerson(agencyId, 'bookOuts', personId)),
    readQuery(queryByPerson(agencyId, 'replies', personId)),
    readQuery(queryLogsByRecipient(agencyId, personId)),
  ]);
  return {
    person,
    account,
    events: events.map((event) => ({
      ...pick(event, EVENT_FIELDS),
      participants: pick(event.participants, [personId]),
    })),
    bookOuts,
    replies,
    notices: logs.map((log) => ({
      ...pick(log, NOTICE_FIELDS),
      recipients: log.recipients.filter((entry) => entry.personId === personId),
    })),
  };
}
