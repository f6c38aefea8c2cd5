const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');
const { version } = require('./package.json');
const { ios: texts } = require('./locales/system/en.json');

const AMBER = '#FFAC32';

/** AsyncStorage stops at 6 MB on Android, which is only a few thousand Photo records. */
function withRoomForRecords(config) {
  return withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    const others = gradle.modResults.filter((property) => property.key !== key);
    gradle.modResults = [...others, { type: 'property', key, value: '1024' }];
    return gradle;
  });
}

/** A full-size snapshot passes through the Java heap. */
function withLargeHeap(config) {
  return withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$['android:largeHeap'] = 'true';
    return manifest;
  });
}

module.exports = {
  expo: {
    name: 'Nalmark',
    slug: 'nalmark',
    version,
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icons/ios-light.png',
    locales: { en: './locales/system/en.json', ko: './locales/system/ko.json' },
    ios: {
      bundleIdentifier: 'app.nalmark.camera',
      buildNumber: '1',
      supportsTablet: true,
      icon: { light: './assets/icons/ios-light.png', dark: './assets/icons/ios-dark.png' },
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: 'app.nalmark.camera',
      versionCode: 1,
      // The records say where the user has been.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/icons/adaptive-foreground.png',
        monochromeImage: './assets/icons/adaptive-monochrome.png',
        backgroundColor: AMBER,
      },
      // Libraries and Expo's template add these unasked.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.ACTIVITY_RECOGNITION',
        'android.permission.READ_MEDIA_AUDIO',
        'android.permission.READ_MEDIA_IMAGES',
        'android.permission.READ_MEDIA_VIDEO',
        'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
        'android.permission.RECORD_AUDIO',
        'android.permission.SYSTEM_ALERT_WINDOW',
      ],
    },
    plugins: [
      [
        'expo-camera',
        {
          cameraPermission: texts.NSCameraUsageDescription,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: texts.NSLocationWhenInUseUsageDescription,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: texts.NSMotionUsageDescription,
        },
      ],
      [
        'expo-media-library',
        {
          photosPermission: texts.NSPhotoLibraryUsageDescription,
          savePhotosPermission: texts.NSPhotoLibraryAddUsageDescription,
          preventAutomaticLimitedAccessAlert: true,
          granularPermissions: [],
        },
      ],
      // An app built with Xcode 27 aborts at launch without it.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-sensors', { motionPermission: texts.NSMotionUsageDescription }],
      ['expo-localization', { supportedLocales: ['en', 'ko'], supportsRTL: false }],
      [
        'expo-splash-screen',
        {
          image: './assets/icons/adaptive-foreground.png',
          imageWidth: 240,
          backgroundColor: AMBER,
          dark: { image: './assets/icons/splash-dark.png', backgroundColor: '#121110' },
        },
      ],
      withRoomForRecords,
      withLargeHeap,
    ],
  },
};
