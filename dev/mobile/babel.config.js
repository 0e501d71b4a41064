module.exports = require('@callboard/mobile/babel.config');
