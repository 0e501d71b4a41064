import { File, Paths } from 'expo-file-system';

function getLocalFile(key) {
  return new File(Paths.document, 'dev-media', key);
}

/** A MediaStore in the app's document directory. It copies to `sharedStore` for other devices. */
export function createFileMediaStore(sharedStore) {
  return {
    async put(key, file) {
      await sharedStore.put(key, file);
      const localFile = getLocalFile(key);
      localFile.create({ intermediates: true, overwrite: true });
      localFile.write(file.bytes);
    },
    async getUrl(key) {
      const localFile = getLocalFile(key);
      return localFile.exists ? localFile.uri : sharedStore.getUrl(key);
    },
    async remove(key) {
      await sharedStore.remove(key);
      const localFile = getLocalFile(key);
      if (localFile.exists) localFile.delete();
    },
  };
}
