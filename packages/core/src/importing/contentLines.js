import { isomorphicDecode, isomorphicEncode, normalizeEncoding } from '@exodus/bytes/encoding.js';
import isUtf8 from 'isutf8';
import { mapInChunks } from '../chunking/index.js';
import { normalizeLineEndings } from './text.js';

const FOLD_AFTER_NON_ASCII_BYTE = /([\x80-\xff])\r?\n[ \t]/g;
const CARD_START = /^(?=BEGIN:VCARD)/im;
const DECLARED_CHARSET = /;CHARSET=(?!UTF-)([\w-]+)[;:]/i;

function getDeclaredEncoding(byteString) {
  const label = DECLARED_CHARSET.exec(byteString)?.[1];
  return label && normalizeEncoding(label);
}

/**
 * Decodes a vCard or iCalendar file. These can fold a line inside a character, and each card of
 * version 2.1 names its own charset.
 */
export async function decodeContentLines(bytes, decodeText) {
  const byteString = isomorphicDecode(bytes).replace(FOLD_AFTER_NON_ASCII_BYTE, '$1');
  // An editor that converts a file to UTF-8 leaves its charset parameters as they were.
  const isFileUtf8 = isUtf8(isomorphicEncode(byteString));
  const texts = await mapInChunks(byteString.split(CARD_START), (part) =>
    decodeText(isomorphicEncode(part), isFileUtf8 ? 'utf-8' : getDeclaredEncoding(part)),
  );
  // Joined files have a byte-order mark before each part.
  return normalizeLineEndings(texts.join('')).replaceAll('\ufeff', '').trimStart();
}
