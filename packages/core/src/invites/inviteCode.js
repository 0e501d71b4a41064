/** Crockford's base 32, which omits the letters that are mistaken for digits. */
export const INVITE_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';

/** 12 characters of 5 bits each make 60 bits. */
export const INVITE_CODE_LENGTH = 12;

export const INVITE_VALIDITY_DAYS = 7;

/** Returns the canonical form of a typed or pasted code. */
export function normalizeInviteCode(text) {
  return text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[^0-9A-Z]/g, '')
    .replace(/O/g, '0')
    .replace(/[IL]/g, '1');
}

/** Formats `code` in groups of four, as in 7K2M-9XQD-41BT. */
export function formatInviteCode(code) {
  return normalizeInviteCode(code).replace(/(.{4})(?=.)/g, '$1-');
}
