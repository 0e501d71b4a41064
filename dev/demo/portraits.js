import { createMediaKey, getThumbnailKey } from '@callboard/core/records';
import { Resvg } from '@resvg/resvg-js';
import jpeg from 'jpeg-js';
import { drawPortraitSvg } from './portraitSvg.js';

const MIME = 'image/jpeg';
const JPEG_QUALITY = 88;
const PHOTO_WIDTH = 600;
const THUMBNAIL_WIDTH = 240;
const PHOTO_COUNT = 3;

const PALETTES = [
  { backdropColor: '#E9C9A8', shirtColor: '#1F3A5F' },
  { backdropColor: '#BFD4E6', shirtColor: '#FAFAF7' },
  { backdropColor: '#C6D6C0', shirtColor: '#2B2B2E' },
  { backdropColor: '#E6C3C3', shirtColor: '#6B2737' },
  { backdropColor: '#CFC8E3', shirtColor: '#33554A' },
  { backdropColor: '#D8D6D0', shirtColor: '#B5562B' },
  { backdropColor: '#EBDDA9', shirtColor: '#3C4A63' },
];

function renderJpeg(svg, width) {
  const options = { fitTo: { mode: 'width', value: width }, font: { loadSystemFonts: false } };
  const { pixels, height } = new Resvg(svg, options).render();
  return { bytes: jpeg.encode({ data: pixels, width, height }, JPEG_QUALITY).data, mime: MIME };
}

/** Puts portraits of `talent` and their thumbnails in `media`, and resolves with the photo keys. */
export async function uploadPortraits(media, { agencyId, talent, paletteIndex }) {
  const photoKeys = [];
  for (let index = 0; index < PHOTO_COUNT; index += 1) {
    const svg = drawPortraitSvg(talent, PALETTES[(paletteIndex + index) % PALETTES.length]);
    const key = createMediaKey({
      agencyId,
      recordId: talent.id,
      fileId: `portrait${index}`,
      mime: MIME,
    });
    await media.put(key, renderJpeg(svg, PHOTO_WIDTH));
    await media.put(getThumbnailKey(key), renderJpeg(svg, THUMBNAIL_WIDTH));
    photoKeys.push(key);
  }
  return photoKeys;
}
