module.exports = require('@callboard/eslint-config');
