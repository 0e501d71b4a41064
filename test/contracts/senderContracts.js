// Each contract maps a test name to a function of a harness, so that any test runner can run it.
// A sender's harness is:
//   sender                    the adapter
//   createRecipient()         an address, number or token whose messages the test can read
//   undeliverableRecipient    one that the vendor refuses
//   readMessages(recipient)   resolves with what has arrived, as [{ subject?, title?, body, data? }]
import assert from 'node:assert/strict';

const HEADING = 'Zoë & 李 <b>"casting"</b>';
const BODY = 'Code: AB12-CD34\nŁukasz, 10:00–12:00 <script>100%</script>';
const DATA = { eventId: 'event-1' };

async function readFields({ readMessages }, recipient, fields) {
  const messages = await readMessages(recipient);
  return messages.map((message) => fields.map((field) => message[field]));
}

export const MAIL_SENDER_CONTRACT = {
  async 'delivers the subject and body once, unchanged'(harness) {
    const address = await harness.createRecipient();
    await harness.sender.send(address, HEADING, BODY);
    assert.deepEqual(await readFields(harness, address, ['subject', 'body']), [[HEADING, BODY]]);
  },
  async 'rejects if the address is refused'({ sender, undeliverableRecipient }) {
    await assert.rejects(sender.send(undeliverableRecipient, HEADING, BODY));
  },
};

export const SMS_SENDER_CONTRACT = {
  async 'delivers the body once, unchanged'(harness) {
    const phoneNumber = await harness.createRecipient();
    await harness.sender.send(phoneNumber, BODY);
    assert.deepEqual(await readFields(harness, phoneNumber, ['body']), [[BODY]]);
  },
  async 'rejects if the number is refused'({ sender, undeliverableRecipient }) {
    await assert.rejects(sender.send(undeliverableRecipient, BODY));
  },
};

export const PUSH_SENDER_CONTRACT = {
  async 'delivers the title, body and data once to each token'(harness) {
    const tokens = [await harness.createRecipient(), await harness.createRecipient()];
    await harness.sender.send(tokens, HEADING, BODY, DATA);
    for (const token of tokens) {
      assert.deepEqual(await readFields(harness, token, ['title', 'body', 'data']), [
        [HEADING, BODY, DATA],
      ]);
    }
  },
  async 'succeeds if only some tokens are refused'(harness) {
    const token = await harness.createRecipient();
    await harness.sender.send([harness.undeliverableRecipient, token], HEADING, BODY, DATA);
    assert.deepEqual(await readFields(harness, token, ['body']), [[BODY]]);
  },
  async 'rejects if every token is refused'({ sender, undeliverableRecipient }) {
    await assert.rejects(sender.send([undeliverableRecipient], HEADING, BODY, DATA));
  },
};

/** The device half of PushSender. Its harness needs only `sender`. */
export const PUSH_REGISTRATION_CONTRACT = {
  async 'resolves with a token or null'({ sender }) {
    const token = await sender.register();
    assert.ok(token === null || (typeof token === 'string' && token.length > 0));
  },
  async 'returns the same token on a repeated call'({ sender }) {
    assert.equal(await sender.register(), await sender.register());
  },
};
