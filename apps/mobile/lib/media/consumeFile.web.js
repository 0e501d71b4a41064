/** Returns the bytes of the object URL `uri`, and revokes it. */
export async function consumeFile(uri) {
  const response = await fetch(uri);
  const bytes = new Uint8Array(await response.arrayBuffer());
  URL.revokeObjectURL(uri);
  return bytes;
}
