import { sendRequest } from './sendRequest.js';

/** A MediaStore on the stand-in server, which all devices and the Functions share. */
export function createHttpMediaStore(standInsUrl) {
  const getMediaUrl = (key) => `${standInsUrl}/media/${key}`;

  return {
    async put(key, { bytes, mime }) {
      await sendRequest(getMediaUrl(key), {
        method: 'PUT',
        headers: { 'content-type': mime },
        body: bytes,
      });
    },
    async getUrl(key) {
      return getMediaUrl(key);
    },
    async remove(key) {
      await sendRequest(getMediaUrl(key), { method: 'DELETE' });
    },
  };
}
