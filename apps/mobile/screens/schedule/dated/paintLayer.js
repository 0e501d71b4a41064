import { Platform } from 'react-native';

/**
 * react-native-web positions every view, and a browser gives each positioned view a paint layer.
 * Spread this into the style of a frequent view that overlaps nothing and has no absolute child.
 */
export const NO_PAINT_LAYER = Platform.select({ web: { position: 'static', zIndex: 'auto' } });
