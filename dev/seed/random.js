import seedrandom from 'seedrandom';

const UUID_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';

/** Returns generators whose results depend only on `seed` and the order of the calls. */
export function createRandom(seed) {
  const nextFraction = seedrandom(seed);
  const pickInteger = (minimum, maximum) =>
    minimum + Math.floor(nextFraction() * (maximum - minimum + 1));

  return {
    nextFraction,
    pickInteger,
    createUuid: () => UUID_TEMPLATE.replace(/x/g, () => pickInteger(0, 15).toString(16)),
    pickBoolean: (probability) => nextFraction() < probability,
    pickItem: (items) => items[pickInteger(0, items.length - 1)],
    /** Favours the start of `items`: the first quarter gets half of the picks. */
    pickSkewedItem: (items) => items[Math.floor(nextFraction() ** 2 * items.length)],
  };
}
