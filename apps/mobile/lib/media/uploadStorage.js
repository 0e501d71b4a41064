import { Directory, File, Paths } from 'expo-file-system';

const MANIFEST_NAME = 'manifest.json';

async function readManifest(directory) {
  try {
    return JSON.parse(await new File(directory, MANIFEST_NAME).text());
  } catch {
    // The app was killed inside saveUpload, before the photo was accepted.
    return null;
  }
}

/**
 * Stores each upload as a directory under the document directory, which the system never evicts.
 * No absolute path is stored, because iOS moves the app's container on every update.
 */
export function createUploadStorage(userId) {
  const getDirectory = (...segments) =>
    new Directory(Paths.document, 'uploads', userId, ...segments);

  function deleteDirectory(directory) {
    if (directory.exists) directory.delete();
  }

  return {
    async listManifests() {
      const rootDirectory = getDirectory();
      if (!rootDirectory.exists) return [];
      return (await Promise.all(rootDirectory.list().map(readManifest))).filter(Boolean);
    },

    async saveUpload(manifest, { image, thumbnail }) {
      const directory = getDirectory(manifest.id);
      directory.create({ intermediates: true });
      // The manifest is written last, so that it implies complete files.
      const contents = { image, thumbnail, [MANIFEST_NAME]: JSON.stringify(manifest) };
      try {
        for (const [name, content] of Object.entries(contents)) {
          const file = new File(directory, name);
          file.create();
          file.write(content);
        }
      } catch (error) {
        deleteDirectory(directory);
        throw error;
      }
    },

    async readFiles(id) {
      const directory = getDirectory(id);
      if (!directory.exists) return null;
      return {
        image: await new File(directory, 'image').bytes(),
        thumbnail: await new File(directory, 'thumbnail').bytes(),
      };
    },

    getThumbnailUri: async (id) => new File(getDirectory(id), 'thumbnail').uri,
    removeUpload: async (id) => deleteDirectory(getDirectory(id)),
    clear: async () => deleteDirectory(getDirectory()),
  };
}
