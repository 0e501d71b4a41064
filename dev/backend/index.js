// CommonJS, because an ES module cannot export each property of an object without naming it.

// firebase-functions logs each call at this level, which would bury the printed mail and pushes.
console.debug = () => {};

const { createFunctions } = require('@callboard/backend');
const { getInheritedAddresses } = require('@callboard/dev/stack/addresses');
const { createHttpMediaStore } = require('@callboard/dev/standIns/httpMediaStore');
const { createSenders } = require('@callboard/dev/standIns/senders');

const { urls } = getInheritedAddresses();

module.exports = createFunctions({
  ...createSenders(urls.standIns),
  media: createHttpMediaStore(urls.standIns),
});
