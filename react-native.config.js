const { isFirebaseConfigured } = require('./plugins/firebase-files');

const UNLINKED = { platforms: { android: null, ios: null } };

module.exports = {
  dependencies: isFirebaseConfigured()
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
