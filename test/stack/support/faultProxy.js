import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { LOOPBACK_HOST } from '@callboard/dev/stack/addresses';

const PROXIED_SERVICES = ['firestore', 'functions'];

/**
 * Starts loopback TCP proxies in front of the Firestore and Functions emulators of `stackAddresses`.
 * Clients connect to the returned `addresses`.
 */
export async function startFaultProxy(stackAddresses, { roundTripMs = 0 } = {}) {
  const sockets = new Set();
  const faults = { roundTripMs, isCut: false, dropsResponses: false };

  function forwardData(source, destination, isDropped) {
    sockets.add(source);
    source.setNoDelay(true);
    // The chain keeps the chunks in order when `roundTripMs` changes.
    let previousDelivery = Promise.resolve();
    function deliverLater(deliver) {
      const delay = new Promise((resolve) => setTimeout(resolve, faults.roundTripMs / 2));
      previousDelivery = Promise.all([previousDelivery, delay]).then(deliver);
    }
    source.on('data', (chunk) => isDropped() || deliverLater(() => destination.write(chunk)));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      deliverLater(() => destination.end());
    });
  }

  async function startServer(targetPort) {
    const server = createServer((client) => {
      if (faults.isCut) return client.destroy();
      const upstream = connect(targetPort, LOOPBACK_HOST);
      forwardData(client, upstream, () => false);
      return forwardData(upstream, client, () => faults.dropsResponses);
    });
    await once(server.listen(0, LOOPBACK_HOST), 'listening');
    return server;
  }

  const addresses = structuredClone(stackAddresses);
  const servers = [];
  for (const service of PROXIED_SERVICES) {
    const server = await startServer(stackAddresses.ports[service]);
    servers.push(server);
    addresses.ports[service] = server.address().port;
    addresses.urls[service] = `http://${LOOPBACK_HOST}:${server.address().port}`;
  }

  function cutConnections() {
    faults.isCut = true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    addresses,
    cutConnections,
    /** Requests still reach the server. Call `cutConnections` next: the open streams are now damaged. */
    dropResponses() {
      faults.dropsResponses = true;
    },
    restoreConnections() {
      Object.assign(faults, { isCut: false, dropsResponses: false });
    },
    setRoundTrip(delayMs) {
      faults.roundTripMs = delayMs;
    },
    async close() {
      cutConnections();
      await Promise.all(servers.map((server) => once(server.close(), 'close')));
    },
  };
}
