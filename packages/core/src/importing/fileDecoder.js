import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding.js';
import isUtf8 from 'isutf8';

/** Decodes every byte, so a file's structure can be read before its encoding is known. */
export const PROVISIONAL_ENCODING = 'windows-1252';

/**
 * Decodes the parts of one file. A code page is never guessed: without `chosenEncoding`, the parts
 * that are neither Unicode nor declared are collected in `ambiguousParts`, to ask the user about.
 */
export function createFileDecoder(chosenEncoding) {
  const ambiguousParts = [];

  function decodeText(bytes, declaredEncoding) {
    const encoding =
      getBOMEncoding(bytes) ??
      declaredEncoding ??
      chosenEncoding ??
      (isUtf8(bytes) ? 'utf-8' : null);
    if (!encoding) ambiguousParts.push(bytes);
    return legacyHookDecode(bytes, encoding ?? PROVISIONAL_ENCODING);
  }

  return { decodeText, ambiguousParts };
}
