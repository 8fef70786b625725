import type { ExpoConfig } from 'expo/config';

const appId = process.env.PHONE_APP_ID || 'org.example.griefcompanion';
/** The web build has no server address, and needs no links. */
const hosts = process.env.EXPO_PUBLIC_SERVER_URL
  ? [new URL(process.env.EXPO_PUBLIC_SERVER_URL).hostname]
  : [];

const GREEN = '#2D5044';
const faceIDPermission = 'Face ID unlocks the app, so that what you write stays private.';

/** What the server is sent. All of it comes with the account, and none of it is for tracking. */
const COLLECTED = [
  'Name',
  'EmailAddress',
  'UserID',
  'Health',
  'SensitiveInfo',
  'PhotosorVideos',
  'OtherUserContent',
  'PurchaseHistory',
  'CoarseLocation',
];

/** The reasons that React Native and Expo's modules give in their own manifests. */
const ACCESSED = {
  UserDefaults: ['CA92.1'],
  FileTimestamp: ['C617.1', '0A2A.1', '3B52.1'],
  DiskSpace: ['E174.1', '85F4.1'],
  SystemBootTime: ['35F9.1'],
};

/** Libraries ask for these in vain. WRITE_EXTERNAL_STORAGE stays, because the camera needs it up to Android 9. */
const UNWANTED = ['ACCESS_FINE_LOCATION', 'READ_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW'];

const config: ExpoConfig = {
  name: 'Grief Support Companion',
  slug: 'grief-support-companion',
  version: '1.0.0',
  scheme: 'griefcompanion',
  platforms: ['ios', 'android', 'web'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  web: { output: 'single', favicon: './assets/favicon.png' },
  ios: {
    bundleIdentifier: appId,
    buildNumber: process.env.BUILD_NUMBER || '1',
    appleTeamId: process.env.APPLE_TEAM_ID,
    supportsTablet: true,
    usesAppleSignIn: true,
    associatedDomains: hosts.flatMap((host) => [`applinks:${host}`, `webcredentials:${host}`]),
    infoPlist: {
      NSLocationDefaultAccuracyReduced: true,
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    privacyManifests: {
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: COLLECTED.map((type) => ({
        NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${type}`,
        NSPrivacyCollectedDataTypeLinked: true,
        NSPrivacyCollectedDataTypeTracking: false,
        NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
      })),
      NSPrivacyAccessedAPITypes: Object.entries(ACCESSED).map(([category, reasons]) => ({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: reasons,
      })),
    },
  },
  android: {
    package: appId,
    versionCode: Number(process.env.BUILD_NUMBER || 1),
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: GREEN,
    },
    blockedPermissions: UNWANTED.map((name) => `android.permission.${name}`),
    intentFilters: hosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      // The vault's emails must open the app, because the phone's browser does not hold its keys.
      data: [
        { scheme: 'https', host, pathPrefix: '/join' },
        { scheme: 'https', host, path: '/vault' },
      ],
    })),
  },
  plugins: [
    '@maplibre/maplibre-react-native',
    '@react-native-community/datetimepicker',
    'expo-apple-authentication',
    'expo-iap',
    'react-native-quick-crypto',
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: true },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'The camera is used only when you choose to photograph a document or a picture.',
        photosPermission: 'The app sees only the photos that you choose to add.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Your rough position is used to find funeral homes near you. It is not kept.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: GREEN }],
    ['expo-secure-store', { faceIDPermission }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 180,
        backgroundColor: '#F7F2EA',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#191613' },
      },
    ],
    ['expo-sqlite', { useSQLCipher: true }],
  ],
};

export default config;
