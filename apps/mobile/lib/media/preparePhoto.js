import {
  getSourceImageError,
  IMAGE_ERRORS,
  IMAGE_VARIANTS,
  scaleToFit,
} from '@callboard/core/media';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { consumeFile } from './consumeFile';

async function renderImage(source, size) {
  const context = ImageManipulator.manipulate(source);
  if (size) context.resize(size);
  return context.renderAsync().finally(() => context.release());
}

/** Saves the image reference `source` in `format`, scaled down to fit `maxEdge`. */
export async function saveScaledImage(source, { maxEdge, quality, format, base64 = false }) {
  const scaled = await renderImage(source, scaleToFit(source, maxEdge));
  return scaled.saveAsync({ format, compress: quality, base64 }).finally(() => scaled.release());
}

async function encodeVariants(uri, format) {
  // The decoded image has its EXIF rotation applied; the picker's width and height may not.
  const original = await renderImage(uri);
  const encodeVariant = async (variant) =>
    consumeFile((await saveScaledImage(original, { ...variant, format })).uri);
  try {
    return {
      image: await encodeVariant(IMAGE_VARIANTS.image),
      thumbnail: await encodeVariant(IMAGE_VARIANTS.thumbnail),
    };
  } finally {
    original.release();
  }
}

/**
 * Converts a picker asset to `{ mime, image, thumbnail }`, or rejects with a message for the user.
 * Every photo is re-encoded, which converts HEIC and drops GPS tags. A PNG stays a PNG to keep its transparency.
 */
export async function preparePhoto(asset) {
  const sourceError = getSourceImageError(asset);
  if (sourceError) throw new Error(sourceError);
  const format = asset.mimeType === 'image/png' ? SaveFormat.PNG : SaveFormat.JPEG;
  try {
    return { mime: `image/${format}`, ...(await encodeVariants(asset.uri, format)) };
  } catch (cause) {
    throw new Error(IMAGE_ERRORS.unreadable, { cause });
  }
}
