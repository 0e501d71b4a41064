import { addresses } from '../../support/index.js';

const { auth, firestore, functions, standIns } = addresses.ports;
const isBackendUrl = (url) => [auth, firestore, functions, standIns].includes(Number(url.port));

/** Cuts the backend off but still serves the app, which on a phone is installed. */
export async function cutBackend(context) {
  await context.route(isBackendUrl, (route) => route.abort());
  // A route does not affect a stream that is already open.
  await Promise.all(context.pages().map((page) => page.reload()));
}

export function restoreBackend(context) {
  return context.unroute(isBackendUrl);
}

/** Returns the text of everything that the browser stores for the app. */
export async function readDeviceStorage(context) {
  return JSON.stringify(await context.storageState({ indexedDB: true }));
}
