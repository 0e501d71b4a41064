import { PixelRatio } from 'react-native';

const LARGE_FONT_SCALE = 1.5;

/** At a larger scale, a title breaks ordinary words on a small phone. */
export const MAX_TITLE_FONT_SCALE = 1.6;

/** Whether text is so large that the parts of a row should stack. */
export const isLargeText = () => PixelRatio.getFontScale() >= LARGE_FONT_SCALE;

/** Scales a `numberOfLines` limit, so that large text shows about as many characters as normal text. */
export function scaleLineCount(lineCount) {
  return Math.max(lineCount, Math.round(lineCount * PixelRatio.getFontScale()));
}
