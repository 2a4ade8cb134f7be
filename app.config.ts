import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.rendefrete.mobile';
const ICON_BACKGROUND = '#0B2540';

const PERMISSION_TEXTS = {
  pt: {
    NSCameraUsageDescription: 'O Rendefrete usa a câmera para fotografar os comprovantes das suas despesas.',
    NSPhotoLibraryUsageDescription:
      'O Rendefrete usa a foto que você escolher como comprovante de uma despesa.',
  },
  en: {
    NSCameraUsageDescription: 'Rendefrete uses the camera to photograph the receipts of your expenses.',
    NSPhotoLibraryUsageDescription: 'Rendefrete uses the photo you choose as the receipt of an expense.',
  },
  es: {
    NSCameraUsageDescription: 'Rendefrete usa la cámara para fotografiar los comprobantes de sus gastos.',
    NSPhotoLibraryUsageDescription: 'Rendefrete usa la foto que usted elija como comprobante de un gasto.',
  },
};

const config: ExpoConfig = {
  name: 'Rendefrete',
  slug: 'rendefrete',
  version,
  platforms: ['android', 'ios'],
  // Google's sign-in returns to the app through this scheme.
  scheme: APP_ID,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  locales: Object.fromEntries(Object.entries(PERMISSION_TEXTS).map(([language, ios]) => [language, { ios }])),
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleDevelopmentRegion: 'pt', CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: ICON_BACKGROUND,
    },
    // WRITE_EXTERNAL_STORAGE stays, because the camera needs it before Android 10.
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-font',
    'expo-localization',
    'expo-web-browser',
    '@react-native-community/datetimepicker',
    [
      'expo-splash-screen',
      { image: './assets/images/splash.png', imageWidth: 150, backgroundColor: ICON_BACKGROUND },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: PERMISSION_TEXTS.pt.NSCameraUsageDescription,
        photosPermission: PERMISSION_TEXTS.pt.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    // Its backup rules would leave the records out of Android's backup and phone-to-phone transfer.
    ['expo-secure-store', { configureAndroidBackup: false, faceIDPermission: false }],
  ],
  experiments: { reactCompiler: true },
  extra: {
    googleClientIds: { android: process.env.GOOGLE_ANDROID_CLIENT_ID, ios: process.env.GOOGLE_IOS_CLIENT_ID },
  },
};

export default config;
