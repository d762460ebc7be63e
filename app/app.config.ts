import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist } from 'expo/config-plugins';
import { version } from './package.json';
import privacyManifests from './privacyManifest.json';

// docs/releasing.md explains each of these.
const { APP_ID, EAS_PROJECT_ID, EXPO_PUBLIC_API_URL, GOOGLE_SERVICES_JSON, SENTRY_PROJECT } =
  process.env;
const host = /^https:\/\/([^/:]+)\/?$/.exec(EXPO_PUBLIC_API_URL ?? '')?.[1];

const GREEN = '#0b6b47';
const faceIDPermission = 'Racket League uses Face ID to unlock the app.';
const cameraPermission = "Racket League uses the camera to scan a club's invite.";
const photosPermission =
  'Racket League uses the photo that you choose for your profile or a match.';

// Built in, so that a launch has none to load. The names are those in src/ui/tokens.ts.
const INTER = '@expo-google-fonts/inter';
const fonts = [
  { fontFamily: 'Inter-Regular', weight: 400, path: `${INTER}/400Regular/Inter_400Regular.ttf` },
  { fontFamily: 'Inter-SemiBold', weight: 600, path: `${INTER}/600SemiBold/Inter_600SemiBold.ttf` },
  { fontFamily: 'Inter-Bold', weight: 700, path: `${INTER}/700Bold/Inter_700Bold.ttf` },
];

const config: ExpoConfig = {
  name: 'Racket League',
  slug: 'racket-league',
  scheme: 'racketleague',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: host ? [`applinks:${host}`, `webcredentials:${host}`] : [],
    config: { usesNonExemptEncryption: false },
    privacyManifests,
  },
  android: {
    package: APP_ID,
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // A backup would hold the club's cached data, outside the lock.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: GREEN,
    },
    intentFilters: [
      {
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: { scheme: 'https', host, pathPrefix: '/join/' },
      },
    ],
    // expo-screen-capture wants this to notice screenshots. We don't, and Google Play restricts it.
    blockedPermissions: ['android.permission.READ_MEDIA_IMAGES'],
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    '@react-native-community/datetimepicker',
    ['@sentry/react-native/expo', { disableAutoUpload: !SENTRY_PROJECT }],
    ['expo-camera', { cameraPermission, microphonePermission: false, recordAudioAndroid: false }],
    [
      'expo-font',
      {
        ios: { fonts: fonts.map(({ path }) => path) },
        android: {
          fonts: fonts.map(({ fontFamily, ...file }) => ({ fontFamily, fontDefinitions: [file] })),
        },
      },
    ],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission: false }],
    ['expo-local-authentication', { faceIDPermission }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: GREEN }],
    ['expo-secure-store', { faceIDPermission }],
    [
      'expo-splash-screen',
      { image: './assets/adaptive-icon.png', imageWidth: 240, backgroundColor: GREEN },
    ],
  ],
  extra: { eas: { projectId: EAS_PROJECT_ID } },
};

function requireSettings<Project>(project: Project): Project {
  if (host && APP_ID) return project;
  throw new Error(
    'A phone build needs EXPO_PUBLIC_API_URL, like https://league.example.com, and APP_ID, like ' +
      'com.example.league. See docs/releasing.md.',
  );
}

// These run only when a native project is generated, so the browser build needs no settings.
export default withInfoPlist(withAndroidManifest(config, requireSettings), requireSettings);
