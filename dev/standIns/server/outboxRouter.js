import express from 'express';

/** Sending to an address, number or token that matches this fails, as it can with a vendor. */
const UNDELIVERABLE_PATTERN = /undeliverable|^\+?999/;

/** Keeps `{ channel, to, subject?, title?, body, data? }` messages in memory, one per recipient. */
export function createOutboxRouter(onMessage) {
  const messages = [];
  const deliveredPushes = new WeakSet();
  const router = express.Router().use(express.json());

  router.post('/', (request, response) => {
    const { recipients, ...content } = request.body;
    const deliverableRecipients = recipients.filter((to) => !UNDELIVERABLE_PATTERN.test(to));
    for (const to of deliverableRecipients) {
      const message = { ...content, to };
      messages.push(message);
      onMessage?.(message);
    }
    if (deliverableRecipients.length > 0) response.sendStatus(201);
    else response.status(422).send(`No deliverable recipient in [${recipients.join(', ')}]`);
  });

  router.get('/:to', (request, response) => {
    response.json(messages.filter(({ to }) => to === request.params.to));
  });

  router.post('/:token/deliveries', (request, response) => {
    const pushes = messages.filter(
      (message) => message.to === request.params.token && !deliveredPushes.has(message),
    );
    for (const push of pushes) deliveredPushes.add(push);
    response.json(pushes);
  });

  return router;
}
