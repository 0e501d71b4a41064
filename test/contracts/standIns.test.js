import assert from 'node:assert/strict';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { LOOPBACK_HOST } from '@callboard/dev/stack/addresses';
import { startHttpServer } from '@callboard/dev/stack/httpServer';
import { createHttpMediaStore } from '@callboard/dev/standIns/httpMediaStore';
import { fetchMessages, fetchNewPushes } from '@callboard/dev/standIns/outbox';
import { createSenders } from '@callboard/dev/standIns/senders';
import { createStandInApp } from '@callboard/dev/standIns/server/app';
import { MEDIA_STORE_CONTRACT } from './mediaStoreContract.js';
import {
  MAIL_SENDER_CONTRACT,
  PUSH_SENDER_CONTRACT,
  SMS_SENDER_CONTRACT,
} from './senderContracts.js';
import { testContract } from './testContract.js';

const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'callboard-media-'));
after(() => rm(mediaDirectory, { recursive: true }));

const server = await startHttpServer(
  createStandInApp({ mediaDirectory }),
  { port: 0, host: LOOPBACK_HOST },
  after,
);
const standInsUrl = `http://${LOOPBACK_HOST}:${server.address().port}`;
const senders = createSenders(standInsUrl);
let recipientCount = 0;

function createSenderHarness(sender, formatRecipient, undeliverableRecipient) {
  return {
    sender,
    undeliverableRecipient,
    createRecipient: () => formatRecipient((recipientCount += 1)),
    readMessages: (recipient) => fetchMessages(standInsUrl, recipient),
  };
}

describe('MailSender stand-in', () => {
  testContract(test, MAIL_SENDER_CONTRACT, () =>
    createSenderHarness(
      senders.mail,
      (index) => `zoe+${index}@example.com`,
      'undeliverable@example.com',
    ),
  );
});

describe('SmsSender stand-in', () => {
  testContract(test, SMS_SENDER_CONTRACT, () =>
    createSenderHarness(senders.sms, (index) => `+44770090000${index}`, '+9990000000'),
  );
});

describe('PushSender stand-in', () => {
  testContract(test, PUSH_SENDER_CONTRACT, () =>
    createSenderHarness(senders.push, (index) => `device-${index}`, 'undeliverable'),
  );

  test('returns a push to its device only once', async () => {
    await senders.push.send(['polling-device'], 'Title', 'Body', { eventId: 'event-1' });
    const firstPoll = await fetchNewPushes(standInsUrl, 'polling-device');
    const secondPoll = await fetchNewPushes(standInsUrl, 'polling-device');
    assert.deepEqual([firstPoll.length, secondPoll.length], [1, 0]);
  });
});

describe('MediaStore stand-in', () => {
  testContract(test, MEDIA_STORE_CONTRACT, () => ({
    store: createHttpMediaStore(standInsUrl),
    async readBytes(url) {
      const response = await fetch(url);
      return response.ok ? new Uint8Array(await response.arrayBuffer()) : null;
    },
  }));
});
