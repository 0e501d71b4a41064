/** Like `fetch`, but rejects on an HTTP error status. */
export async function sendRequest(url, options) {
  const response = await fetch(url, options);
  if (!response.ok) throw new Error(`${url} responded with HTTP ${response.status}`);
  return response;
}
