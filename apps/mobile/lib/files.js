import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { sanitizeFileName } from './fileNames';

// The receiving app reads an export after the share sheet has closed, so it is not deleted at once.
const EXPORT_DIRECTORY_NAME = 'Exports';
// expo-document-picker and expo-image-picker copy each picked file into these.
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker'];

/** Opens the share sheet for a file with `content`, a string or a Uint8Array. */
export async function saveFile({ name, mime, content }) {
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, sanitizeFileName(name));
  file.create({ intermediates: true, overwrite: true });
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

/** Deletes exported files and the copies of picked files from the cache directory. */
export async function deleteTemporaryFiles() {
  for (const directoryName of [EXPORT_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, directoryName);
    if (directory.exists) directory.delete();
  }
}
