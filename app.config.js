const { withAndroidManifest } = require('expo/config-plugins');
const { version } = require('./package.json');

const TEAL = '#0F766E';
const APP_ID = 'app.tailorshopregister';

// A store takes an update only if this has gone up: 2.1.3 is 20103.
const buildNumber = version.split('.').reduce((number, part) => number * 100 + Number(part), 0);

// expo-image-picker refuses to open the camera on Android 9 and older without this permission.
const withStorageOnlyOnOldAndroid = (config) =>
  withAndroidManifest(config, (mod) => {
    const storage = mod.modResults.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE',
    );
    storage.$['android:maxSdkVersion'] = '28';
    storage.$['tools:replace'] = 'android:maxSdkVersion';
    return mod;
  });

module.exports = {
  name: 'Tailor Shop Register',
  slug: 'tailor-shop-register',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, buildNumber: String(buildNumber) },
  android: {
    package: APP_ID,
    versionCode: buildNumber,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: TEAL },
    blockedPermissions: [
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { favicon: './assets/icon.png', themeColor: TEAL },
  plugins: [
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 240, backgroundColor: TEAL }],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'To photograph a customer or a design. گاہک یا ڈیزائن کی تصویر لینے کے لیے۔',
        photosPermission:
          'To choose a photo of a customer or a design. گاہک یا ڈیزائن کی تصویر چننے کے لیے۔',
        microphonePermission: false,
      },
    ],
    // Setting supportsRTL or forcesRTL here would overwrite the tailor's choice at every start.
    'expo-localization',
    'expo-mail-composer',
    [
      'expo-build-properties',
      {
        android: {
          // Phones are Arm. The other two are for emulators, and would double the APK.
          buildArchs: ['armeabi-v7a', 'arm64-v8a'],
          enableMinifyInReleaseBuilds: true,
          enableShrinkResourcesInReleaseBuilds: true,
        },
      },
    ],
    withStorageOnlyOnOldAndroid,
  ],
};
