import { createContext, useContext, useSyncExternalStore } from 'react';

export const EngineContext = createContext(null);

export function useEngine() {
  return useContext(EngineContext);
}

/** Renders again when `getValue(engine)` returns a different value. */
export function useEngineValue(getValue) {
  const engine = useEngine();
  return useSyncExternalStore(engine.subscribe, () => getValue(engine));
}
