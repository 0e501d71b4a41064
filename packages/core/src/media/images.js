import { IMAGE_MIME_TYPES, LIMITS } from '../records/index.js';

/** `maxEdge` is the longer side in pixels; `quality` is the JPEG quality. */
export const IMAGE_VARIANTS = {
  image: { maxEdge: 2048, quality: 0.85 },
  thumbnail: { maxEdge: 480, quality: 0.75 },
};

// Phone cameras save HEIC. It is accepted as a source because it is re-encoded as JPEG.
const SOURCE_MIME_TYPES = [...IMAGE_MIME_TYPES, 'image/jpg', 'image/heic', 'image/heif'];
const FILE_SIGNATURES = {
  'image/jpeg': [0xff, 0xd8, 0xff],
  'image/png': [0x89, 0x50, 0x4e, 0x47],
};

export const IMAGE_ERRORS = {
  format: 'Only JPEG and PNG photos can be added',
  size: `A photo can be at most ${LIMITS.photoBytes / 1024 / 1024} MB`,
  unreadable: 'This photo could not be read. Choose a JPEG or PNG.',
};

/** Checks a picked file before it is decoded. Pickers can omit `mimeType` and `fileSize`. */
export function getSourceImageError({ mimeType, fileSize }) {
  if (mimeType && !SOURCE_MIME_TYPES.includes(mimeType)) return IMAGE_ERRORS.format;
  return fileSize > LIMITS.photoBytes ? IMAGE_ERRORS.size : null;
}

/** Checks the content that would be passed to `MediaStore.put`. */
export function getUploadFileError({ bytes, mime }) {
  const hasSignature = FILE_SIGNATURES[mime]?.every((byte, index) => bytes[index] === byte);
  if (!hasSignature) return IMAGE_ERRORS.format;
  return bytes.length > LIMITS.photoBytes ? IMAGE_ERRORS.size : null;
}

/** Scales `{ width, height }` down, never up, so that the longer side is at most `maxEdge`. */
export function scaleToFit({ width, height }, maxEdge) {
  const scale = Math.min(1, maxEdge / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
