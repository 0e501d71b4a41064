import { TextDecoder } from '@exodus/bytes/encoding.js';
import { Parser } from 'saxen';
import { mapInChunks } from '../../chunking/index.js';

const CHUNK_BYTES = 32 * 1024;
// saxen truncates a character reference above U+FFFF, such as an emoji.
const ASTRAL_REFERENCE = /&#(x[\da-f]{5}|\d{6});/gi;

const getLocalName = (name) => name.slice(name.indexOf(':') + 1);

function decodeXmlText(text, decodeEntities) {
  return decodeEntities(
    text.replace(ASTRAL_REFERENCE, (_, code) => String.fromCodePoint(`0${code}`)),
  );
}

/**
 * Streams the XML in `bytes`, in chunks, to `onOpen(name, getAttribute)` and `onClose(name, text)`.
 * Names have no namespace prefix, and `text` is what followed the last opening tag.
 */
export async function scanXml(bytes, { onOpen, onClose }) {
  const parser = new Parser();
  let text = '';
  parser.on('openTag', (name, getAttributes, decodeEntities) => {
    text = '';
    onOpen(getLocalName(name), (attributeName) => {
      const attributes = getAttributes();
      const key = Object.keys(attributes).find(
        (candidate) => getLocalName(candidate) === attributeName,
      );
      return key && decodeXmlText(attributes[key], decodeEntities);
    });
  });
  parser.on('text', (value, decodeEntities) => {
    text += decodeXmlText(value, decodeEntities);
  });
  parser.on('cdata', (value) => {
    text += value;
  });
  parser.on('closeTag', (name) => onClose?.(getLocalName(name), text));

  const decoder = new TextDecoder();
  const offsets = Array.from(
    { length: Math.ceil(bytes.length / CHUNK_BYTES) },
    (_, index) => index * CHUNK_BYTES,
  );
  await mapInChunks(offsets, (offset) =>
    parser.write(decoder.decode(bytes.subarray(offset, offset + CHUNK_BYTES), { stream: true })),
  );
  parser.end();
}
