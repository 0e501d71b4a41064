import { clear, createStore, del, get, set, values } from 'idb-keyval';

function readAsDataUrl(blob) {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onloadend = () => resolve(reader.result);
    reader.readAsDataURL(blob);
  });
}

/** Stores each upload as one IndexedDB value, so that its manifest and files are written atomically. */
export function createUploadStorage(userId) {
  const store = createStore(`callboard-uploads-${userId}`, 'uploads');

  return {
    listManifests: async () => (await values(store)).map(({ manifest }) => manifest),
    saveUpload: (manifest, files) => set(manifest.id, { manifest, files }, store),
    readFiles: async (id) => (await get(id, store))?.files ?? null,

    async getThumbnailUri(id) {
      const stored = await get(id, store);
      return (
        stored && readAsDataUrl(new Blob([stored.files.thumbnail], { type: stored.manifest.mime }))
      );
    },

    removeUpload: (id) => del(id, store),
    clear: () => clear(store),
  };
}
