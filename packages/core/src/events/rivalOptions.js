import { isOnEvent } from '../records/index.js';
import { getRivalOptions } from '../schedule/index.js';

/** Lists `{ event, personIds }` for each other event that holds any of `personIds` on option then. */
export function groupRivalOptions(index, event, personIds) {
  if (event.status === 'cancelled') return [];
  const rivalsByEventId = new Map();
  for (const personId of personIds.filter((id) => isOnEvent(event, id))) {
    for (const rival of getRivalOptions(index, event, personId)) {
      if (!rivalsByEventId.has(rival.id))
        rivalsByEventId.set(rival.id, { event: rival, personIds: [] });
      rivalsByEventId.get(rival.id).personIds.push(personId);
    }
  }
  return [...rivalsByEventId.values()];
}
