const { createMetroConfig } = require('@callboard/mobile/createMetroConfig');

module.exports = createMetroConfig(__dirname);
