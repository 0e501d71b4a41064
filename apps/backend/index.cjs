// CommonJS, because an ES module cannot export each property of an object without naming it.
const { setGlobalOptions } = require('firebase-functions/options');
const { adapters, secrets } = require('./adapters.js');
const { createFunctions } = require('./src/createFunctions.js');

setGlobalOptions({ memory: '512MiB', secrets });

module.exports = createFunctions(adapters);
