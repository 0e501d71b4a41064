import { Platform } from 'react-native';

/**
 * react-native-web positions every view, and a browser gives each positioned view a paint layer.
 * Spread this into the style of a frequent view that overlaps nothing and has no absolute child.
 */
export const NO_PAINT_LAYER = Platform.select({ web: { position: 'static', zIndex: 'auto' } });

/** In a browser, `overflow: 'hidden'` also creates a scroll container with its own paint layer. */
export const CLIPPED_OVERFLOW = Platform.select({ web: 'clip', default: 'hidden' });
