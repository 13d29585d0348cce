const { withEntitlementsPlist } = require('expo/config-plugins');
const { serverUrlFor } = require('./server-url');

const GREEN = '#15803D';
const APP_ID = process.env.APP_ID ?? 'com.rentallease.app';

const arabic = {
  CFBundleDisplayName: 'إدارة الإيجارات',
  NSCameraUsageDescription: 'نستخدم الكاميرا لتصوير إيصالات السداد وأعطال الصيانة.',
  NSPhotoLibraryUsageDescription: 'نستخدم الصور التي تختارها لإرفاق الإيصالات وصور الصيانة.',
};

const english = {
  CFBundleDisplayName: 'Rental Lease',
  NSCameraUsageDescription: 'The camera is used to photograph payment receipts and repairs.',
  NSPhotoLibraryUsageDescription: 'Photos that you choose are attached as receipts or to repairs.',
};

const localized = (ios) => ({ ios, android: { app_name: ios.CFBundleDisplayName } });
const camera = { cameraPermission: arabic.NSCameraUsageDescription, microphonePermission: false };

// expo-notifications asks for push, which the app doesn't use and a free Apple ID can't sign.
const withoutPush = (config) =>
  withEntitlementsPlist(config, (plist) => {
    delete plist.modResults['aps-environment'];
    return plist;
  });

module.exports = {
  name: english.CFBundleDisplayName,
  slug: 'rental-lease',
  scheme: 'rental-lease',
  version: require('./package.json').version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: { ar: localized(arabic), en: localized(english) },
  ios: { bundleIdentifier: APP_ID, infoPlist: { CFBundleAllowMixedLocalizations: true } },
  android: {
    package: APP_ID,
    allowBackup: false,
    blockedPermissions: [
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'DOWNLOAD_WITHOUT_NOTIFICATION',
    ].map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: GREEN,
    },
  },
  web: { output: 'single', themeColor: GREEN },
  extra: { serverUrl: serverUrlFor(process.env) },
  plugins: [
    // The first plugin's changes to a file are made last.
    withoutPush,
    // Built with Xcode 27, an app without scenes ends at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-background-task',
    'expo-font',
    // No `supportsRTL` or `forcesRTL`: either would undo the user's language at each start.
    ['expo-localization', { supportedLocales: ['ar', 'en'] }],
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
    ['expo-camera', { ...camera, recordAudioAndroid: false, barcodeScannerEnabled: false }],
    ['expo-image-picker', { ...camera, photosPermission: arabic.NSPhotoLibraryUsageDescription }],
    ['expo-notifications', { icon: './assets/notification.png', color: GREEN }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: GREEN }],
    '@react-native-community/datetimepicker',
    '@config-plugins/react-native-blob-util',
    '@config-plugins/react-native-pdf',
  ],
};
