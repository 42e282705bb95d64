const { withEntitlementsPlist } = require('expo/config-plugins');

const withAndroidFile = require('./with-android-file');

// `android.blockedPermissions` would also apply to a development build, which needs the network
// to load its bundle.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
</manifest>
`;

/**
 * Removes the network permission from Android release builds, and the push entitlement that
 * expo-notifications adds on iOS. Mods run in reverse order, so list this plugin before that one.
 */
module.exports = function withOfflineRelease(config) {
  config = withAndroidFile(config, 'release/AndroidManifest.xml', RELEASE_MANIFEST);
  return withEntitlementsPlist(config, (entitlementsConfig) => {
    delete entitlementsConfig.modResults['aps-environment'];
    return entitlementsConfig;
  });
};
