// Draws the app's icons into apps/mobile/assets. Run it after changing the artwork below.
import { writeFile } from 'node:fs/promises';
import { Resvg } from '@resvg/resvg-js';

const OUTPUT_DIRECTORY = new URL('../apps/mobile/assets/', import.meta.url);
const PRIMARY = '#1559C1';
const ACCENT = '#FF9A33';
const WHITE = '#FFFFFF';

/** A "C" around the Planner's now line, on a 100-unit canvas. */
function drawGlyph({ scale = 1, accentColor = ACCENT } = {}) {
  return `<g transform="translate(50 50) scale(${scale})" fill="none" stroke-linecap="round">
    <path d="M16.5 -18.4 A25 25 0 1 0 16.5 18.4" stroke="${WHITE}" stroke-width="12"/>
    <path d="M0 0 H28" stroke="${accentColor}" stroke-width="5"/>
    <circle r="7.5" fill="${accentColor}"/>
  </g>`;
}

function drawTile(cornerRadius) {
  return `<rect width="100" height="100" rx="${cornerRadius}" fill="${PRIMARY}"/>${drawGlyph()}`;
}

// Android shows only the middle two thirds of an adaptive icon.
const ICONS = [
  { fileName: 'icon.png', size: 1024, artwork: drawTile(0) },
  { fileName: 'mark.png', size: 384, artwork: drawTile(24) },
  { fileName: 'favicon.png', size: 64, artwork: drawTile(24) },
  { fileName: 'adaptive-icon.png', size: 1024, artwork: drawGlyph({ scale: 0.66 }) },
  {
    fileName: 'monochrome-icon.png',
    size: 1024,
    artwork: drawGlyph({ scale: 0.66, accentColor: WHITE }),
  },
  {
    fileName: 'notification-icon.png',
    size: 96,
    artwork: drawGlyph({ scale: 1.4, accentColor: WHITE }),
  },
];

for (const { fileName, size, artwork } of ICONS) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${artwork}</svg>`;
  await writeFile(new URL(fileName, OUTPUT_DIRECTORY), new Resvg(svg).render().asPng());
}
