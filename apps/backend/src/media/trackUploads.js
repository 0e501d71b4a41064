// A MediaStore cannot list its files, so the server tracks the uploads that no record may ever name.
import { LIMITS, MEDIA_COLLECTIONS, mediaKeySchema, parseMediaKey } from '@callboard/core/records';
import { getFirestore } from 'firebase-admin/firestore';
import { z } from 'zod';
import { requireActiveAccount } from '../callables/authorization.js';
import { parseInput } from '../callables/createCallable.js';
import { createError } from '../callables/errors.js';
import { encodeDocument } from '../database/documents.js';
import { getUploadRef } from '../database/references.js';

const registerSchema = z.object({
  collection: z.enum(MEDIA_COLLECTIONS),
  mediaKey: mediaKeySchema,
});
const discardSchema = z.object({
  mediaKeys: z.array(mediaKeySchema).max(LIMITS.operationsPerCall),
});

async function requireAgencyKeys(caller, mediaKeys) {
  const { agencyId } = await requireActiveAccount(caller);
  if (mediaKeys.some((mediaKey) => parseMediaKey(mediaKey).agencyId !== agencyId))
    throw createError('forbidden');
}

/** A device calls this before it stores the files. The record can still be in its write queue. */
export async function registerUpload({ caller, data }) {
  const { collection, mediaKey } = parseInput(registerSchema, data);
  await requireAgencyKeys(caller, [mediaKey]);
  const { agencyId, recordId } = parseMediaKey(mediaKey);
  await getUploadRef(agencyId, mediaKey).set({ mediaKey, collection, recordId, deletedAt: null });
}

/** Marks uploads that their device will not attach, for the purge. Idempotent. */
export async function discardUploads({ caller, data }) {
  const { mediaKeys } = parseInput(discardSchema, data);
  await requireAgencyKeys(caller, mediaKeys);
  const batch = getFirestore().batch();
  for (const mediaKey of mediaKeys) {
    const changes = encodeDocument({ mediaKey, deletedAt: Date.now() });
    batch.set(getUploadRef(caller.agencyId, mediaKey), changes, { merge: true });
  }
  await batch.commit();
}
