const {
  withAndroidManifest,
  withEntitlementsPlist,
  withInfoPlist,
} = require('expo/config-plugins');

const WRITE_STORAGE_PERMISSION = 'android.permission.WRITE_EXTERNAL_STORAGE';
/** expo-image-picker opens the camera without that permission from API level 29 on. */
const WRITE_STORAGE_MAX_SDK_VERSION = '28';

/** expo-notifications adds the entitlement for remote push. Every notification here is local. */
function withoutRemotePush(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** expo-task-manager adds the `fetch` mode. expo-background-task uses `processing` only. */
function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const infoPlist = modConfig.modResults;
    infoPlist.UIBackgroundModes = infoPlist.UIBackgroundModes.filter((mode) => mode !== 'fetch');
    return modConfig;
  });
}

function withLegacyStorageLimit(config) {
  return withAndroidManifest(config, (modConfig) => {
    for (const { $: attributes } of modConfig.modResults.manifest['uses-permission']) {
      if (attributes['android:name'] !== WRITE_STORAGE_PERMISSION) continue;
      attributes['android:maxSdkVersion'] = WRITE_STORAGE_MAX_SDK_VERSION;
      attributes['tools:replace'] = 'android:maxSdkVersion';
    }
    return modConfig;
  });
}

/** Removes unused capabilities that the libraries' plugins have no option for. */
module.exports = function withMinimalCapabilities(config) {
  return withLegacyStorageLimit(withoutBackgroundFetch(withoutRemotePush(config)));
};
