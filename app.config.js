const { version } = require('./package.json');

const BUNDLE_IDENTIFIER = 'app.giftwink';
/** The values of src/ui/tokens.ts that the native projects need. */
const COLORS = {
  accent: '#C8284B',
  darkAccent: '#FF8FA3',
  lightBackground: '#FFFAF6',
  darkBackground: '#0F0D0E',
};
const CAMERA_PERMISSION_TEXT =
  'Giftwink uses the camera to scan invite codes and to take a photo for the reveal card.';
/** The EAS profiles whose builds reach users. */
const DISTRIBUTED_PROFILES = ['preview', 'production'];

/** Added by the project template or by a library, for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  // Launcher badges, from the ShortcutBadger dependency of expo-notifications.
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

function validateServerUrl({ EXPO_PUBLIC_SERVER_URL: serverUrl, EAS_BUILD_PROFILE: profile }) {
  if (!serverUrl && !DISTRIBUTED_PROFILES.includes(profile)) return;
  if (!/^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/.test(serverUrl ?? '')) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL must be an https:// URL without a query, got "${serverUrl ?? ''}".`,
    );
  }
}

validateServerUrl(process.env);

module.exports = {
  name: 'Giftwink',
  slug: 'giftwink',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  primaryColor: COLORS.accent,
  ios: {
    bundleIdentifier: BUNDLE_IDENTIFIER,
    appStoreUrl: process.env.APP_STORE_URL,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: BUNDLE_IDENTIFIER,
    playStoreUrl: process.env.PLAY_STORE_URL,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon-monochrome.png',
      backgroundColor: COLORS.accent,
    },
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    // Listed first, so that it runs after the plugins whose output it trims.
    './plugins/withMinimalCapabilities',
    './plugins/withPhotoBackupExclusion',
    ['./plugins/withAndroidAccentColor', { light: COLORS.accent, dark: COLORS.darkAccent }],
    'expo-background-task',
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION_TEXT,
        // Never requested, but the App Store requires the text of any app that links PhotoKit.
        photosPermission: 'Giftwink uses the photo that you choose on the reveal card.',
        microphonePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: COLORS.accent }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 180,
        backgroundColor: COLORS.lightBackground,
        dark: { backgroundColor: COLORS.darkBackground },
      },
    ],
  ],
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
};
