const FIRST_NUMBER = /\+?[\s(]*\d[\d\s()./\u2010-\u2015-]*/;
// The "(0)" of "+44 (0)20 ..." is dialled only inside the country.
const OPTIONAL_TRUNK_PREFIX = /^(\+\d+\s*)\(0\)/;
const MIN_NUMBER_LENGTH = 8;

/** Keeps the first number's digits only, so that a stored value cannot add a dial code or a message body. */
function getDialableNumber(phone) {
  const [firstNumber = ''] = phone.match(FIRST_NUMBER) ?? [];
  const [beforeSlash, ...afterSlash] = firstNumber
    .replace(OPTIONAL_TRUNK_PREFIX, '$1')
    .replace(/[^+\d/]/g, '')
    .split('/');
  // A slash follows either an area code or a complete number.
  return beforeSlash.length >= MIN_NUMBER_LENGTH ? beforeSlash : beforeSlash + afterSlash.join('');
}

export function getDialUrl(phone) {
  return `tel:${getDialableNumber(phone)}`;
}

export function getMessageUrl(phone) {
  return `sms:${getDialableNumber(phone)}`;
}

export function getMailUrl(email) {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
