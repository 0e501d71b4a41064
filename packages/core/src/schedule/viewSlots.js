/**
 * Returns the key of each slot. A key that is already in `slots` keeps its index, and the other
 * `keys` take the free slots in order. A slot that stays free holds undefined.
 */
export function assignViewSlots(slots, keys) {
  const newKeys = keys.filter((key) => !slots.includes(key));
  return [...slots.map((key) => (keys.includes(key) ? key : newKeys.shift())), ...newKeys];
}
