export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit(value) {
      for (const listener of [...listeners]) listener(value);
    },
  };
}

/** An emitter whose listeners each receive the values of one key. */
export function createKeyedEmitter() {
  const listenersByKey = new Map();
  return {
    subscribe(key, listener) {
      if (!listenersByKey.has(key)) listenersByKey.set(key, new Set());
      const listeners = listenersByKey.get(key).add(listener);
      return () => {
        if (listeners.delete(listener) && listeners.size === 0) listenersByKey.delete(key);
      };
    },
    emit(key, value) {
      const listeners = listenersByKey.get(key);
      if (!listeners) return;
      for (const listener of [...listeners]) listener(value);
    },
  };
}
