import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { IMAGE_MIME_TYPES, LIMITS } from '@callboard/core/records';
import express from 'express';

// Matches media keys and thumbnail keys. No match can name a file outside `mediaDirectory`.
const KEY_ROUTE = /^\/[\w-]+\/[\w-]+\/[\w-]+(?:\.thumb)?\.(?:jpg|png)$/;

export function createMediaRouter(mediaDirectory) {
  const router = express.Router();
  const parseImage = express.raw({ type: IMAGE_MIME_TYPES, limit: LIMITS.photoBytes });

  router.put(KEY_ROUTE, parseImage, async (request, response) => {
    if (!request.is(IMAGE_MIME_TYPES)) return response.sendStatus(415);
    const file = path.join(mediaDirectory, request.path);
    await mkdir(path.dirname(file), { recursive: true });
    await writeFile(file, request.body);
    response.sendStatus(204);
  });

  router.delete(KEY_ROUTE, async (request, response) => {
    await rm(path.join(mediaDirectory, request.path), { force: true });
    response.sendStatus(204);
  });

  return router.use(express.static(mediaDirectory));
}
