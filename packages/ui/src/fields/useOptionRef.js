/** A native modal needs neither an accessible name nor an initial focus. */
export function useOptionRef() {
  return null;
}
