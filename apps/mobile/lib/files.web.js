import { getDocumentAsync } from 'expo-document-picker';
import { sanitizeFileName } from './fileNames';

// Safari reads the object URL some time after the click.
const REVOKE_DELAY_MS = 60_000;

/** Downloads a file with `content`, a string or a Uint8Array. */
export async function saveFile({ name, mime, content }) {
  const url = URL.createObjectURL(new Blob([content], { type: mime }));
  const link = document.createElement('a');
  link.href = url;
  link.download = sanitizeFileName(name);
  link.click();
  setTimeout(() => URL.revokeObjectURL(url), REVOKE_DELAY_MS);
}

/** Resolves to `{ name, size, readBytes }`, or to null if the user cancels. */
export async function pickFile() {
  const { canceled, assets } = await getDocumentAsync({ base64: false });
  if (canceled) return null;
  const { name, size, file } = assets[0];
  return { name, size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) };
}

/** A browser keeps no copy of a downloaded or picked file. */
export async function deleteTemporaryFiles() {}
