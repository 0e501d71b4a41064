const RESERVED_CHARACTERS = /[\s\\/:*?"<>|#%[\]^{}`]+/g;
// File systems allow 255 bytes, and a character takes up to 4.
const MAX_STEM_LENGTH = 60;

/** Makes `name`, which ends in an extension and may hold users' text, safe for every file system. */
export function sanitizeFileName(name) {
  const extensionIndex = name.lastIndexOf('.');
  const stem = name
    .slice(0, extensionIndex)
    .replace(RESERVED_CHARACTERS, ' ')
    .replace(/^[. ]+/, '');
  const shortStem = [...stem].slice(0, MAX_STEM_LENGTH).join('').trim();
  return `${shortStem || 'Callboard'}${name.slice(extensionIndex)}`;
}
