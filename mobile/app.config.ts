import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { z } from 'zod';
import { version } from './package.json';

const { APPLICATION_ID, EAS_PROJECT_ID, GOOGLE_MAPS_IOS_API_KEY, GOOGLE_MAPS_ANDROID_API_KEY } = z
  .object({
    APPLICATION_ID: z.string().default('app.wayfinch'),
    EAS_PROJECT_ID: z.string().optional(),
    GOOGLE_MAPS_IOS_API_KEY: z.string().optional(),
    GOOGLE_MAPS_ANDROID_API_KEY: z.string().optional(),
  })
  .parse(process.env);

const BACKGROUND_COLOR = '#0F1115';
// notifee has no config plugin, and ships its core library as a local Maven repository.
const NOTIFEE_MAVEN_DIRECTORY = path.join(
  path.dirname(require.resolve('@notifee/react-native/package.json')),
  'android/libs',
);

// The app never asks for motion data, but App Store Connect requires a text for every linked API.
const permissionTexts = {
  en: {
    NSLocationWhenInUseUsageDescription:
      'Wayfinch uses your location to show places nearby, and to offer a guide and a stamp when you reach one.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Wayfinch uses your location to offer a guide and a stamp when you reach a place, even while the app is closed.',
    NSPhotoLibraryUsageDescription:
      'Wayfinch uses the pictures you choose to find places in a screenshot, or to add them to your posts and profile.',
    NSMotionUsageDescription:
      'Wayfinch’s location service can use motion data to tell whether you are walking or standing still.',
  },
  es: {
    NSLocationWhenInUseUsageDescription:
      'Wayfinch usa tu ubicación para mostrarte lugares cercanos y ofrecerte una guía y un sello cuando llegas a uno.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'Wayfinch usa tu ubicación para ofrecerte una guía y un sello cuando llegas a un lugar, incluso con la app cerrada.',
    NSPhotoLibraryUsageDescription:
      'Wayfinch usa las imágenes que eliges para encontrar lugares en una captura o añadirlas a tus publicaciones y a tu perfil.',
    NSMotionUsageDescription:
      'El servicio de ubicación de Wayfinch puede usar datos de movimiento para saber si caminas o te has detenido.',
  },
  pt: {
    NSLocationWhenInUseUsageDescription:
      'O Wayfinch usa sua localização para mostrar lugares próximos e oferecer um guia e um carimbo quando você chega a um deles.',
    NSLocationAlwaysAndWhenInUseUsageDescription:
      'O Wayfinch usa sua localização para oferecer um guia e um carimbo quando você chega a um lugar, mesmo com o app fechado.',
    NSPhotoLibraryUsageDescription:
      'O Wayfinch usa as imagens que você escolhe para encontrar lugares em uma captura de tela ou adicioná-las aos seus posts e ao seu perfil.',
    NSMotionUsageDescription:
      'O serviço de localização do Wayfinch pode usar dados de movimento para saber se você está andando ou se parou.',
  },
};

// The API's address is not set here: index.ts reads EXPO_PUBLIC_API_URL when the bundle is built.
const config: ExpoConfig = {
  name: 'Wayfinch',
  slug: 'wayfinch',
  scheme: 'wayfinch',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  primaryColor: '#5B5FEA',
  icon: './assets/icon.png',
  extra: { eas: { projectId: EAS_PROJECT_ID } },
  locales: {
    en: { ios: permissionTexts.en },
    es: { ios: permissionTexts.es },
    pt: { ios: permissionTexts.pt },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
    // Guides start and keep playing while the screen is locked.
    infoPlist: { UIBackgroundModes: ['audio'] },
  },
  android: {
    package: APPLICATION_ID,
    // A restored mutation queue would replay old edits from another phone.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BACKGROUND_COLOR,
    },
    permissions: [
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
    ],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    ['./plugins/withRequiredSettings.ts', 'ios'],
    ['./plugins/withRequiredSettings.ts', 'android'],
    './plugins/withShareExtensionName.ts',
    'expo-font',
    'expo-image',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    ['expo-build-properties', { android: { extraMavenRepos: [NOTIFEE_MAVEN_DIRECTORY] } }],
    [
      'expo-image-picker',
      {
        photosPermission: permissionTexts.en.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: Object.keys(permissionTexts) }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: permissionTexts.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysAndWhenInUsePermission:
          permissionTexts.en.NSLocationAlwaysAndWhenInUseUsageDescription,
        locationAlwaysPermission: permissionTexts.en.NSLocationAlwaysAndWhenInUseUsageDescription,
        motionUsagePermission: permissionTexts.en.NSMotionUsageDescription,
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        // Becomes the drawable location_foreground_service_icon, which guide notifications share.
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-sharing',
      {
        ios: {
          enabled: true,
          appGroupId: `group.${APPLICATION_ID}`,
          activationRule: {
            supportsText: true,
            supportsWebUrlWithMaxCount: 1,
            supportsImageWithMaxCount: 1,
          },
        },
        android: { enabled: true, singleShareMimeTypes: ['text/plain', 'image/*'] },
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
  ],
};

export default config;
