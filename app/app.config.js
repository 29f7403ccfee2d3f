const { withGradleProperties } = require('expo/config-plugins');
const { version } = require('./package.json');

const APP_ID = process.env.CLOUD_POS_APP_ID ?? 'app.cloudpos.till';
const ACCENT = '#2563EB';
const PAGE = '#F9FAFB';

const REASONS = {
  camera: { en: 'The camera scans barcodes on goods.', ar: 'تُستخدم الكاميرا لمسح باركود السلع.' },
  photos: { en: 'Photos you choose are shown on the menu.', ar: 'تُعرض الصور التي تختارها في القائمة.' },
  network: {
    en: 'The till reaches your printers and your server on the local network.',
    ar: 'تتصل نقطة البيع بطابعاتك وخادمك عبر الشبكة المحلية.',
  },
};
const reasonsIn = (language) => ({
  NSCameraUsageDescription: REASONS.camera[language],
  NSPhotoLibraryUsageDescription: REASONS.photos[language],
  NSLocalNetworkUsageDescription: REASONS.network[language],
});

// Android's default of 6 MB would hold only a few thousand offline sales.
const withRoomForTheQueue = (config) =>
  withGradleProperties(config, (gradle) => {
    const key = 'AsyncStorage_db_size_in_MB';
    gradle.modResults = [
      ...gradle.modResults.filter((line) => line.key !== key),
      { type: 'property', key, value: '256' },
    ];
    return gradle;
  });

module.exports = {
  name: 'Cloud POS',
  slug: 'cloud-pos',
  version,
  platforms: ['android', 'ios', 'web'],
  orientation: 'default',
  icon: './assets/icon.png',
  locales: { en: { ios: reasonsIn('en') }, ar: { ios: reasonsIn('ar') } },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: ACCENT,
    },
    // A backup restored on a second tablet would make two tills with one identity and one queue.
    allowBackup: false,
    softwareKeyboardLayoutMode: 'resize',
    blockedPermissions: [
      'RECORD_AUDIO',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
    ].map((name) => `android.permission.${name}`),
  },
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    userInterfaceStyle: 'light',
    infoPlist: {
      ...reasonsIn('en'),
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 120, backgroundColor: PAGE }],
    // Android cannot allow plain HTTP by address range, so the server address field enforces that.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    ['expo-localization', { supportedLocales: ['en', 'ar'] }],
    'expo-asset',
    withRoomForTheQueue,
  ],
};
