const CHANNEL_OFFSETS = [1, 3, 5];
const tintCache = new Map();

/** Blends two #RRGGBB colours; `weight` is the share of `color`. */
function mixColors(color, baseColor, weight) {
  const channels = CHANNEL_OFFSETS.map((offset) => {
    const readChannel = (hex) => parseInt(hex.slice(offset, offset + 2), 16);
    const channel = readChannel(color) * weight + readChannel(baseColor) * (1 - weight);
    return Math.round(channel).toString(16).padStart(2, '0');
  });
  return `#${channels.join('')}`;
}

function buildTint(color, { dark, colors }) {
  return dark
    ? {
        background: mixColors(color, colors.surface, 0.26),
        text: mixColors(color, colors.white, 0.2),
        solid: mixColors(color, colors.white, 0.55),
      }
    : {
        background: mixColors(color, colors.surface, 0.13),
        text: mixColors(color, colors.black, 0.42),
        solid: color,
      };
}

/**
 * Derives from a #RRGGBB `color` a soft `background`, a `text` colour with AA contrast on it, and a
 * `solid` for bars and dots. Text on `solid` uses `colors.onPrimary`.
 */
export function getTint(color, theme) {
  const cacheKey = `${color}:${theme.dark}`;
  if (!tintCache.has(cacheKey)) tintCache.set(cacheKey, buildTint(color, theme));
  return tintCache.get(cacheKey);
}
