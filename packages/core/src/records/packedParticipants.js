// Each copy of an event names everyone on it. As Firestore maps, those entries took most of the
// time to write the copies, so a stored copy holds them in one string.
import { createParticipant } from './recordValues.js';

/** Returns the stored form of a shared event copy. Only its reader's entry stays in the map. */
export function packParticipants(copy) {
  const { personId, participants, participantIds } = copy;
  const rows = participantIds.map((id) => [id, participants[id].role, participants[id].name]);
  return {
    ...copy,
    participants: { [personId]: participants[personId] },
    participantIds: [personId],
    packedParticipants: JSON.stringify(rows),
  };
}

export function unpackParticipants({ packedParticipants, ...copy }) {
  const rows = JSON.parse(packedParticipants);
  const entries = rows.map(([id, role, name]) => [id, createParticipant(role, { name })]);
  return {
    ...copy,
    participants: { ...Object.fromEntries(entries), ...copy.participants },
    participantIds: rows.map(([id]) => id),
  };
}
