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
    blockedPermissions: ['android.permission.RECORD_AUDIO'],
    adaptiveIcon: {
      foregroundImage: './assets/mark.png',
      monochromeImage: './assets/mark.png',
      backgroundColor: GREEN,
    },
  },
  web: {
    name: arabic.CFBundleDisplayName,
    lang: 'ar',
    output: 'single',
    themeColor: GREEN,
    favicon: './assets/icon.png',
  },
  extra: { serverUrl: process.env.SERVER_URL ?? 'http://localhost:3000' },
  plugins: [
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
