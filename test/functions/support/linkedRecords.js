import { buildValues } from './operations.js';

/** Seeds a talent and a client on one event, with a record of every kind that can name them. */
export async function seedLinkedRecords(agency) {
  const talent = await agency.addUser({
    role: 'talent',
    fullName: 'Amara Okafor',
    person: { phone: '+44 7700 900456', notes: 'Prefers mornings' },
    pushTokens: ['talent-token'],
  });
  const client = await agency.addPerson({ fullName: 'Atelier Rossi', kind: 'client' });
  const event = await agency.addEvent({ people: [talent, client] });
  const photoKey = agency.createMediaKey(talent.personId);
  await agency.updateRecord('people', talent.personId, { photoKeys: [photoKey] });
  const attachmentKey = await agency.addAttachment(event);
  const defaultParticipants = event.participantIds.map((personId) => ({
    personId,
    role: 'other',
    label: '',
  }));
  await agency.addRecord('templates', buildValues('templates', { defaultParticipants }));
  await agency.addBookOut(talent.personId, { note: 'Dentist' });
  await agency.addReply(event, talent.personId);
  await agency.addNotice(event);
  await agency.runTriggers();
  return { talent, client, event, photoKey, attachmentKey };
}

/** Lists `collection/id` for each of the agency's documents whose id or data contains `text`. */
export async function listPathsContaining(agency, text) {
  const results = await Promise.all((await agency.ref.listCollections()).map((ref) => ref.get()));
  return results
    .flatMap(({ docs }) => docs)
    .filter((snapshot) => JSON.stringify([snapshot.id, snapshot.data()]).includes(text))
    .map(({ ref }) => `${ref.parent.id}/${ref.id}`)
    .sort();
}
