export const CM_PER_INCH = 2.54;
export const INCHES_PER_FOOT = 12;

/** In display order. 'height' and 'length' are stored in centimetres and shown in either unit. */
export const SIZE_DEFINITIONS = [
  { key: 'height_cm', label: 'Height', type: 'height' },
  { key: 'bust_cm', label: 'Bust', type: 'length' },
  { key: 'chest_cm', label: 'Chest', type: 'length' },
  { key: 'waist_cm', label: 'Waist', type: 'length' },
  { key: 'hips_cm', label: 'Hips', type: 'length' },
  { key: 'collar_cm', label: 'Collar', type: 'length' },
  { key: 'inseam_cm', label: 'Inseam', type: 'length' },
  { key: 'shoe_eu', label: 'Shoe EU', type: 'number' },
  { key: 'dress', label: 'Dress', type: 'text' },
  { key: 'suit', label: 'Suit', type: 'text' },
  { key: 'hair', label: 'Hair', type: 'text' },
  { key: 'eyes', label: 'Eyes', type: 'text' },
];

const DEFINITIONS_BY_KEY = new Map(
  SIZE_DEFINITIONS.map((definition) => [definition.key, definition]),
);

export function getSizeDefinition(key) {
  return DEFINITIONS_BY_KEY.get(key);
}

export function isLengthSize(key) {
  return ['height', 'length'].includes(getSizeDefinition(key).type);
}
