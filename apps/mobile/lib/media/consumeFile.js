import { File } from 'expo-file-system';

/** Returns the bytes of the temporary file at `uri`, and deletes the file. */
export async function consumeFile(uri) {
  const file = new File(uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
