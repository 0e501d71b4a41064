import { idSchema, WRITABLE_COLLECTIONS } from '@callboard/core/records';
import { z } from 'zod';
import { requireAdmin } from '../callables/authorization.js';
import { parseInput } from '../callables/createCallable.js';
import { readDocument, readQuery } from '../database/documents.js';
import { queryInIdOrder } from '../database/queries.js';
import { getAgencyRef } from '../database/references.js';

const PAGE_SIZE = 500;
const COLLECTIONS = ['accounts', ...WRITABLE_COLLECTIONS, 'notificationLogs'];

const inputSchema = z.object({
  cursor: z.object({ collection: z.enum(COLLECTIONS), afterId: idSchema.nullable() }).optional(),
});

function getFirstCursor(collection) {
  return collection ? { collection, afterId: null } : null;
}

/** Returns one page: first the agency document, then each collection in turn. */
export async function exportAgency({ caller, data }) {
  const { cursor } = parseInput(inputSchema, data);
  const { agencyId } = await requireAdmin(caller);
  if (!cursor) {
    const agency = await readDocument(getAgencyRef(agencyId));
    return { collection: 'agency', records: [agency], nextCursor: getFirstCursor(COLLECTIONS[0]) };
  }

  const { collection, afterId } = cursor;
  const query = queryInIdOrder(agencyId, collection).limit(PAGE_SIZE);
  const records = await readQuery(afterId ? query.startAfter(afterId) : query);
  const nextCursor =
    records.length === PAGE_SIZE
      ? { collection, afterId: records.at(-1).id }
      : getFirstCursor(COLLECTIONS[COLLECTIONS.indexOf(collection) + 1]);
  return { collection, records, nextCursor };
}
