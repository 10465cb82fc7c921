import type { ExpoConfig } from "expo/config";

const APPLICATION_ID = "com.milepost.app";
const BRAND_COLOR = "#7c35e8";
const BACKGROUND_COLORS = { light: "#f7f8fc", dark: "#060c17" };

const ENGLISH_PERMISSION_TEXTS = {
  NSCalendarsUsageDescription: "Milepost adds your visit to your calendar when you ask.",
  NSCalendarsWriteOnlyAccessUsageDescription:
    "Milepost adds your visit to your calendar when you ask.",
  NSCameraUsageDescription: "Milepost uses the camera to photograph the documents you send.",
  NSFaceIDUsageDescription: "Milepost uses Face ID to keep your account private.",
  NSLocationWhenInUseUsageDescription:
    "Milepost uses your location to find service centers near you. It stays on your phone.",
  NSPhotoLibraryUsageDescription: "Milepost opens your photos so you can pick a document to send.",
};

const SPANISH_PERMISSION_TEXTS: typeof ENGLISH_PERMISSION_TEXTS = {
  NSCalendarsUsageDescription: "Milepost agrega su visita a su calendario cuando usted lo pide.",
  NSCalendarsWriteOnlyAccessUsageDescription:
    "Milepost agrega su visita a su calendario cuando usted lo pide.",
  NSCameraUsageDescription: "Milepost usa la cámara para fotografiar los documentos que envía.",
  NSFaceIDUsageDescription: "Milepost usa Face ID para mantener su cuenta privada.",
  NSLocationWhenInUseUsageDescription:
    "Milepost usa su ubicación para buscar centros de servicio cercanos. No sale de su teléfono.",
  NSPhotoLibraryUsageDescription: "Milepost abre sus fotos para que elija el documento que envía.",
};

const config: ExpoConfig = {
  name: "Milepost",
  slug: "milepost",
  scheme: "milepost",
  version: "1.1.0",
  platforms: ["ios", "android"],
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: {
    en: { ios: ENGLISH_PERMISSION_TEXTS },
    es: { ios: SPANISH_PERMISSION_TEXTS },
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    entitlements: { "com.apple.developer.declared-age-range": true },
    infoPlist: ENGLISH_PERMISSION_TEXTS,
  },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    // Android issues no push token without this file.
    googleServicesFile: process.env.GOOGLE_SERVICES_JSON,
    adaptiveIcon: { foregroundImage: "./assets/adaptive-icon.png", backgroundColor: BRAND_COLOR },
    // Libraries declare these, but the system pickers and the system event form need none of them.
    blockedPermissions: [
      "android.permission.READ_CALENDAR",
      "android.permission.READ_EXTERNAL_STORAGE",
      "android.permission.READ_MEDIA_IMAGES",
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.WRITE_CALENDAR",
    ],
  },
  plugins: [
    "expo-router",
    ["expo-calendar", { writeOnlyAccess: true, remindersPermission: false }],
    ["expo-image-picker", { microphonePermission: false }],
    "expo-local-authentication",
    ["expo-localization", { supportedLocales: ["en", "es"] }],
    [
      "expo-location",
      {
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ["expo-notifications", { icon: "./assets/notification-icon.png", color: BRAND_COLOR }],
    "expo-secure-store",
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
  ],
  experiments: { typedRoutes: true },
};

export default config;
