import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const APPLICATION_ID = 'app.wayleaf.mobile';
const BRAND_BACKGROUND = '#047857';
const LINK_PATH_PREFIXES = ['/users/', '/trips/', '/insights/', '/plans/'];
const PHOTOS_EXPLANATION =
  'Wayleaf reads when and where your photos were taken to sort them into trips. It uploads only the photos that you save or post.';

/** Validated when the app starts, by `src/config/appConfig.ts`. */
const SETTING_NAMES = [
  'FIREBASE_API_KEY',
  'FIREBASE_PROJECT_ID',
  'FIREBASE_APP_ID',
  'MEDIA_PUBLIC_URL',
  'LINK_ORIGIN',
  'GOOGLE_MAPS_IOS_KEY',
  'GOOGLE_MAPS_ANDROID_KEY',
  'GOOGLE_IOS_CLIENT_ID',
  'GOOGLE_ANDROID_CLIENT_ID',
];

const settings = Object.fromEntries(
  Object.entries(process.env).filter(([name]) => SETTING_NAMES.includes(name)),
);
const linkHosts = settings.LINK_ORIGIN ? [new URL(settings.LINK_ORIGIN).host] : [];

/** AsyncStorage's default of 6 MB on Android cannot hold the offline mirror. */
const withLargerAsyncStorage: ConfigPlugin = (baseConfig) =>
  withGradleProperties(baseConfig, (gradleConfig) => {
    gradleConfig.modResults.push({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '128',
    });
    return gradleConfig;
  });

const config: ExpoConfig = {
  name: 'Wayleaf',
  slug: 'wayleaf',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  // Google sign-in redirects to the application id.
  scheme: ['wayleaf', APPLICATION_ID],
  extra: settings,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // A backup would copy the sign-in and the offline mirror off the phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_BACKGROUND,
    },
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_BACKGROUND },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: PHOTOS_EXPLANATION,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-media-library',
      {
        photosPermission: PHOTOS_EXPLANATION,
        // The share sheet's "Save Image" action needs it.
        savePhotosPermission: 'Wayleaf saves a travel image to your photos when you ask it to.',
        isAccessMediaLocationEnabled: true,
        preventAutomaticLimitedAccessAlert: true,
        granularPermissions: ['photo'],
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Wayleaf uses your location to show tips near you and to pin a tip where you are.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: settings.GOOGLE_MAPS_IOS_KEY,
        androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_KEY,
      },
    ],
    // The app is in English, and its pagers and gestures assume a left-to-right layout.
    ['expo-localization', { supportsRTL: false }],
    '@react-native-community/datetimepicker',
  ],
};

export default withLargerAsyncStorage(config);
