/** Appends `value` to the array that `multimap` holds for `key`. */
export function appendValue(multimap, key, value) {
  if (multimap.has(key)) multimap.get(key).push(value);
  else multimap.set(key, [value]);
}
