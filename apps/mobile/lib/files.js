import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sanitizeFileName } from './fileNames';

/** Opens the share sheet for a file with `content`, a string or a Uint8Array. */
export async function saveFile({ name, mime, content }) {
  const file = new File(Paths.cache, sanitizeFileName(name));
  file.create({ overwrite: true });
  file.write(content);
  await shareAsync(file.uri, { mimeType: mime, dialogTitle: name });
}

/** Resolves to `{ name, size, readBytes }`, or to null if the user cancels. */
export async function pickFile() {
  // No type filter: Android providers report CSV and vCard files under many MIME types.
  const { canceled, assets } = await getDocumentAsync();
  if (canceled) return null;
  const file = new File(assets[0].uri);
  return { name: assets[0].name, size: file.size, readBytes: () => file.bytes() };
}
