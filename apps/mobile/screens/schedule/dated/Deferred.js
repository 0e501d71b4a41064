import { useDeferredValue } from 'react';

/** Mounts and updates `children` after the current frame is painted. They must draw nothing. */
export function Deferred({ children }) {
  return useDeferredValue(children, null);
}
