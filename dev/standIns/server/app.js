import cors from 'cors';
import express from 'express';
import { createMediaRouter } from './mediaRouter.js';
import { createOutboxRouter } from './outboxRouter.js';

/** The local replacement for the mail, SMS, push and media vendors. */
export function createStandInApp({ mediaDirectory, onMessage }) {
  return express()
    .use(cors())
    .use('/outbox', createOutboxRouter(onMessage))
    .use('/media', createMediaRouter(mediaDirectory));
}
