/** Resolves to `url` once the browser has the image, and rejects if it cannot be loaded. */
export async function loadPrintablePhoto({ url }) {
  await new Promise((resolve, reject) => {
    Object.assign(new Image(), { onload: resolve, onerror: reject, src: url });
  });
  return url;
}
