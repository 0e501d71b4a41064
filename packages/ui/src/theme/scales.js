import { Platform } from 'react-native';

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radii = { sm: 8, md: 12, lg: 16, xl: 28, full: 999 };

export const TOUCH_TARGET = 44;
/** Bottom padding that lets the last row of a list scroll clear of the Fab. */
export const FAB_CLEARANCE = 88;
export const DISABLED_OPACITY = 0.5;

// For scripts that Inter lacks, a browser would otherwise use a serif face.
const FALLBACK_FONTS = Platform.select({ web: ', system-ui, sans-serif', default: '' });

export const fonts = {
  regular: `Inter_400Regular${FALLBACK_FONTS}`,
  semibold: `Inter_600SemiBold${FALLBACK_FONTS}`,
  bold: `Inter_700Bold${FALLBACK_FONTS}`,
  extrabold: `Inter_800ExtraBold${FALLBACK_FONTS}`,
};

export const typography = {
  display: { fontFamily: fonts.extrabold, fontSize: 24, lineHeight: 30, letterSpacing: -0.3 },
  title: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24 },
  subheading: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  // Mobile Safari zooms into inputs under 16 px, and lineHeight misaligns input text on iOS.
  input: { fontFamily: fonts.regular, fontSize: 16 },
};
