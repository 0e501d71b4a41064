import seedrandom from 'seedrandom';

/** Returns helpers whose results depend only on `seed` and the order of the calls. */
export function createRandom(seed) {
  const nextFraction = seedrandom(seed);
  const pickInteger = (minimum, maximum) =>
    minimum + Math.floor(nextFraction() * (maximum - minimum + 1));

  return {
    nextFraction,
    pickInteger,
    pickBoolean: (probability) => nextFraction() < probability,
    pickItem: (items) => items[pickInteger(0, items.length - 1)],
    /** Favours the start of `items`: the first quarter gets half of the picks. */
    pickSkewedItem: (items) => items[Math.floor(nextFraction() ** 2 * items.length)],
  };
}
