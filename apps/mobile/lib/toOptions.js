/** Converts `{ value: label }` to the `[{ value, label }]` that selects, chips and tabs take. */
export function toOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}
