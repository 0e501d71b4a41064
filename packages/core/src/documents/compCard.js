import { getOrderedPhotoKeys } from '../people/index.js';
import { formatSizeWithUnit, getPresentSizeDefinitions, isLengthSize } from '../sizes/index.js';

const PHOTOS_PER_CARD = 5;

/** Each card embeds up to five photos, and a phone holds the whole document in memory. */
export const MAX_PACKAGE_CARDS = 50;

/** The allow-list of what a comp card may carry. Lengths are in `units` first, then in the other unit. */
export function buildCompCard(person, units) {
  const otherUnits = units === 'metric' ? 'imperial' : 'metric';
  return {
    name: person.fullName,
    photoKeys: getOrderedPhotoKeys(person).slice(0, PHOTOS_PER_CARD),
    sizes: getPresentSizeDefinitions(person.sizes).map(({ key, label }) => ({
      label,
      text: formatSizeWithUnit(key, person.sizes[key], units),
      convertedText: isLengthSize(key)
        ? formatSizeWithUnit(key, person.sizes[key], otherUnits)
        : '',
    })),
  };
}
