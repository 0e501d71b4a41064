import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { SaveFormat } from 'expo-image-manipulator';
import { saveScaledImage } from '../media/preparePhoto';

const JPEG_QUALITY = 0.8;

/** Returns a data URL, because the print renderers neither wait for remote images nor read local files. */
export async function loadPrintablePhoto({ url, mediaKey, maxEdge }) {
  const image = await Image.loadAsync({ uri: url, cacheKey: mediaKey });
  try {
    const { uri, base64 } = await saveScaledImage(image, {
      maxEdge,
      quality: JPEG_QUALITY,
      format: SaveFormat.JPEG,
      base64: true,
    });
    new File(uri).delete();
    return `data:image/jpeg;base64,${base64}`;
  } finally {
    image.release();
  }
}
