import { File, Paths } from './memoryFileSystem';

const FILE_SIGNATURES = { jpeg: [0xff, 0xd8, 0xff, 0xe0], png: [0x89, 0x50, 0x4e, 0x47] };
const SOURCE_SIZE = { width: 3024, height: 4032 };

let savedFileCount = 0;

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

/** A saved file holds its format's signature and its size as text, which this function returns. */
export function readImageSize(bytes) {
  return Buffer.from(bytes.slice(4)).toString();
}

function createImageRef({ width, height }) {
  async function saveAsync({ format, base64 }) {
    savedFileCount += 1;
    const file = new File(Paths.cache, `${savedFileCount}.${format}`);
    const bytes = Uint8Array.of(...FILE_SIGNATURES[format], ...Buffer.from(`${width}x${height}`));
    file.write(bytes);
    return { uri: file.uri, base64: base64 ? Buffer.from(bytes).toString('base64') : undefined };
  }
  return { width, height, saveAsync, release() {} };
}

/** Replaces expo-image-manipulator. Every source decodes as a 12-megapixel portrait photo. */
export const ImageManipulator = {
  manipulate() {
    let size = SOURCE_SIZE;
    return {
      resize(nextSize) {
        size = nextSize;
      },
      renderAsync: async () => createImageRef(size),
      release() {},
    };
  },
};
