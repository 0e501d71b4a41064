import { useClockStore } from '../lib/clockStore';

/** Returns the start of the current minute, in epoch ms. */
export function useNow() {
  return useClockStore((clock) => clock.now);
}

/** Returns today's day key, and re-renders only when it changes. */
export function useToday() {
  return useClockStore((clock) => clock.today);
}
