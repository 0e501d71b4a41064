export function createOfflineError() {
  return Object.assign(new Error('Needs connection'), { reason: 'offline' });
}

/** The link between one device and a memory server. It has no delay, and can be switched off. */
export function createMemoryNetwork({ isOnline = true } = {}) {
  const listeners = new Set();
  return {
    isOnline: () => isOnline,
    setOnline(value) {
      isOnline = value;
      for (const listener of [...listeners]) listener();
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    /** Runs `handleRequest` on the server's side, and resolves with its result on the device's. */
    async sendRequest(handleRequest) {
      if (!isOnline) throw createOfflineError();
      return handleRequest();
    },
    /** Runs `handleSnapshot` on the device's side. Snapshots keep their order. */
    sendSnapshot(handleSnapshot) {
      Promise.resolve().then(handleSnapshot);
    },
  };
}
