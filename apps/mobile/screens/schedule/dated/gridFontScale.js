import { useWindowDimensions } from 'react-native';

/** The columns of a grid cannot reflow on a phone, so their text stops growing at this scale. */
export const MAX_GRID_FONT_SCALE = 1.5;

/** The factor by which computed heights grow, so that they never clip enlarged text. */
export function useFontScale() {
  return Math.max(useWindowDimensions().fontScale, 1);
}
