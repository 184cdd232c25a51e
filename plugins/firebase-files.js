const { existsSync } = require('node:fs');
const path = require('node:path');

const FIREBASE_FILES = { android: './google-services.json', ios: './GoogleService-Info.plist' };

/** Firebase's build steps fail without its config file, so they are enabled only when one exists. */
function isFirebaseConfigured() {
  return Object.values(FIREBASE_FILES).some((file) => existsSync(path.join(__dirname, '..', file)));
}

module.exports = { FIREBASE_FILES, isFirebaseConfigured };
