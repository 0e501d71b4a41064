import { createParticipant, DAY_MS, HOUR_MS } from '@callboard/core/records';

// Each step returns an intent, or undefined if the device holds no record to apply it to. An intent
// is `{ kind, collection, recordId }`, with `values` for a create and `mutate(record)` for an update.
// `token` is a text that no other step uses.

const DAY_OFFSETS = [1, 0, 9, -20, 40, -120];

function pickItem(items, index) {
  return items[index % items.length];
}

function pickRecord(store, collection, index) {
  return pickItem(store.listRecords(collection), index);
}

function createInterval({ now, variant }) {
  const start = now + pickItem(DAY_OFFSETS, variant) * DAY_MS;
  return { start, end: start + (variant + 1) * HOUR_MS };
}

function planCreate(collection, recordId, values) {
  return { kind: 'create', collection, recordId, values };
}

function planUpdate(collection, record, mutate) {
  return record && { kind: 'update', collection, recordId: record.id, mutate };
}

function planAssignment(collection, { store, recordIndex }, values) {
  const record = pickRecord(store, collection, recordIndex);
  return planUpdate(collection, record, (draft) => Object.assign(draft, values));
}

function planParticipantChange({ store, recordIndex, variant }, changeParticipants) {
  const event = pickRecord(store, 'events', recordIndex);
  const personId = pickItem(event?.participantIds ?? [], variant);
  return (
    personId &&
    planUpdate('events', event, (draft) => changeParticipants(draft.participants, personId))
  );
}

function planDeletion(kind, listRecords, { recordIndex, variant }) {
  const collection = pickItem(['events', 'events', 'people', 'bookOuts'], variant);
  const record = pickItem(listRecords(collection), recordIndex);
  return record && { kind, collection, recordId: record.id };
}

export const EDIT_STEPS = {
  createEvent(step) {
    const person = pickRecord(step.store, 'people', step.recordIndex);
    return planCreate('events', `event-${step.token}`, {
      title: step.token,
      typeId: 'shoot',
      participants: person ? { [person.id]: createParticipant('talent') } : {},
      ...createInterval(step),
    });
  },

  createPerson: ({ token }) =>
    planCreate('people', `person-${token}`, { fullName: token, sizes: {} }),

  createBookOut(step) {
    const person = pickRecord(step.store, 'people', step.recordIndex);
    if (!person) return undefined;
    const values = { personId: person.id, parentOwnerId: person.createdBy, note: step.token };
    return planCreate('bookOuts', `bookOut-${step.token}`, { ...values, ...createInterval(step) });
  },

  editTitle: (step) => planAssignment('events', step, { title: step.token }),
  editLocation: (step) => planAssignment('events', step, { location: step.token }),
  moveEvent: (step) => planAssignment('events', step, createInterval(step)),
  editName: (step) => planAssignment('people', step, { fullName: step.token }),
  editBookOut: (step) => planAssignment('bookOuts', step, { note: step.token }),

  editSize: ({ store, recordIndex, variant, token }) =>
    planUpdate('people', pickRecord(store, 'people', recordIndex), (draft) => {
      draft.sizes[pickItem(['dress', 'hair', 'eyes'], variant)] = token;
    }),

  addParticipant({ store, recordIndex, variant, token }) {
    const event = pickRecord(store, 'events', recordIndex);
    const person = pickRecord(store, 'people', variant);
    if (!person || event?.participants[person.id]) return undefined;
    return planUpdate('events', event, (draft) => {
      draft.participants[person.id] = createParticipant('talent', { label: token });
    });
  },

  removeParticipant: (step) =>
    planParticipantChange(step, (participants, personId) => delete participants[personId]),

  labelParticipant: (step) =>
    planParticipantChange(step, (participants, personId) => {
      participants[personId].label = step.token;
    }),

  replyToEvent({ store, recordIndex, variant, personId }) {
    const ownEvents = store.listRecords('events').filter((event) => event.participants[personId]);
    const event = pickItem(ownEvents, recordIndex);
    if (!event) return undefined;
    const { id: eventId, createdBy: parentOwnerId, start, end, location } = event;
    const answer = pickItem(['accepted', 'declined'], variant);
    const values = { eventId, personId, parentOwnerId, answer, start, end, location };
    // A second reply replaces the first.
    return planCreate('replies', `${eventId}_${personId}`, values);
  },

  deleteRecord: (step) => planDeletion('delete', step.store.listRecords, step),
  restoreRecord: (step) => planDeletion('restore', step.store.listDeletedRecords, step),
};

/** Saves `intent` as a screen would. */
export function saveIntent({ actions, store }, { kind, collection, recordId, values, mutate }) {
  if (kind === 'create') return actions.createRecord(collection, values, recordId);
  if (kind === 'delete') return actions.deleteRecord(collection, recordId);
  if (kind === 'restore') return actions.restoreRecord(collection, recordId);
  const before = store.getRecord(collection, recordId);
  const after = structuredClone(before);
  mutate(after);
  return actions.updateRecord(collection, recordId, before, after);
}
