import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { SetupError } from './runScript.js';

const MISSING_COMMAND_MESSAGES = {
  firebase: 'The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools@14',
  java: 'Java is not on PATH. The Firestore emulator needs Java 17 or later.',
};

export function assertEmulatorCommands() {
  for (const [command, message] of Object.entries(MISSING_COMMAND_MESSAGES)) {
    if (!which.sync(command, { nothrow: true })) throw new SetupError(message);
  }
}

export async function assertPortsFree(ports, host) {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, host);
    try {
      await once(server, 'listening');
    } catch (error) {
      if (error.code !== 'EADDRINUSE') throw error;
      throw new SetupError(
        `Port ${port} (${name}) is in use. Stop the process that listens on it.`,
      );
    }
    await once(server.close(), 'close');
  }
}
