/** The `demo-` prefix makes the emulators refuse to contact a real Firebase project. */
export const PROJECT_ID = 'demo-callboard';
export const FIREBASE_OPTIONS = { projectId: PROJECT_ID, apiKey: 'demo-key', appId: 'demo-app' };
export const LOOPBACK_HOST = '127.0.0.1';

/** Each stack shifts all BASE_PORTS by its own offset, so that the stacks can run side by side. */
export const PORT_OFFSETS = { dev: 0, test: 10_000, bench: 20_000 };

export const BASE_PORTS = {
  web: 8081,
  standIns: 5050,
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

export function getAddresses(portOffset, host = LOOPBACK_HOST) {
  const ports = {};
  const urls = {};
  for (const [name, basePort] of Object.entries(BASE_PORTS)) {
    ports[name] = basePort + portOffset;
    urls[name] = `http://${host}:${ports[name]}`;
  }
  return { portOffset, host, ports, urls };
}

/** Returns the addresses of the stack that started this process, or else those of the dev stack. */
export function getInheritedAddresses() {
  return getAddresses(Number(process.env.CALLBOARD_PORT_OFFSET ?? PORT_OFFSETS.dev));
}

/** Returns the variables that point the Admin SDK and `getInheritedAddresses` at a stack. */
export function getStackEnvironment({ portOffset, host, ports }) {
  return {
    CALLBOARD_PORT_OFFSET: String(portOffset),
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
    // Without this, firebase-admin probes the cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
  };
}
