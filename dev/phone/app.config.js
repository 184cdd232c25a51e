const { getConfig } = require('expo/config');
const path = require('node:path');

// The development build has the root config compiled in. Metro needs only what JavaScript reads.
const { name, slug, scheme, platforms, extra } = getConfig(path.resolve(__dirname, '../..')).exp;

module.exports = { name, slug, scheme, platforms, extra };
