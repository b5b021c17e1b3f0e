import type { ExpoConfig } from "expo/config";
import { withEntitlementsPlist } from "expo/config-plugins";
import { version } from "./package.json";

const appId = process.env.APP_ID ?? "social.dishrating.app";
const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_KEY;
const server = process.env.EXPO_PUBLIC_SERVER_URL ?? "";
const linkHost = server.startsWith("https://") ? new URL(server).hostname : undefined;
const SHARED_PATHS = ["/dish/", "/meet/", "/friend/"];

const TEAL = "#197a92";
const MARK = "./assets/adaptive-icon.png";

const reasons = {
  en: {
    NSCameraUsageDescription: "To photograph the dishes that you review.",
    NSPhotoLibraryUsageDescription: "To choose a photo of a dish, or for your profile.",
    NSLocationWhenInUseUsageDescription: "To show the dishes and the meets near you.",
    NSCalendarsUsageDescription: "To add a meet to your calendar.",
  },
  fr: {
    NSCameraUsageDescription: "Pour photographier les plats que vous notez.",
    NSPhotoLibraryUsageDescription: "Pour choisir la photo d’un plat ou de votre profil.",
    NSLocationWhenInUseUsageDescription: "Pour montrer les plats et les repas près de vous.",
    NSCalendarsUsageDescription: "Pour ajouter un repas à votre agenda.",
  },
};

const config: ExpoConfig = {
  name: "Dish Rating Social",
  slug: "dish-rating-social",
  version,
  platforms: ["ios", "android"],
  scheme: "dishrating",
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { en: { ios: reasons.en }, fr: { ios: reasons.fr } },
  ios: {
    bundleIdentifier: appId,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: appId,
    adaptiveIcon: { foregroundImage: MARK, backgroundColor: TEAL },
    blockedPermissions: [
      "android.permission.SYSTEM_ALERT_WINDOW",
      "android.permission.READ_EXTERNAL_STORAGE",
      // The calendar's own dialog needs neither.
      "android.permission.READ_CALENDAR",
      "android.permission.WRITE_CALENDAR",
    ],
    intentFilters: linkHost
      ? [
          {
            action: "VIEW",
            autoVerify: true,
            category: ["BROWSABLE", "DEFAULT"],
            data: SHARED_PATHS.map((pathPrefix) => ({
              scheme: "https",
              host: linkHost,
              pathPrefix,
            })),
          },
        ]
      : undefined,
  },
  extra: { hasGoogleMapsKey: Boolean(googleMapsKey) },
  plugins: [
    // An app built with Xcode 27 is stopped at launch unless it adopts scenes.
    ["expo-build-properties", { ios: { enableSceneSupport: true } }],
    ["expo-splash-screen", { image: MARK, imageWidth: 200, backgroundColor: TEAL }],
    "expo-background-task",
    ["expo-router", { sitemap: false }],
    ["expo-localization", { supportedLocales: Object.keys(reasons) }],
    ["expo-secure-store", { faceIDPermission: false }],
    [
      "expo-image-picker",
      {
        cameraPermission: reasons.en.NSCameraUsageDescription,
        photosPermission: reasons.en.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission: reasons.en.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-calendar",
      {
        // Only iOS 16 asks before it opens the calendar's own dialog.
        calendarPermission: reasons.en.NSCalendarsUsageDescription,
        writeOnlyAccess: true,
        writeOnlyCalendarPermission: false,
        remindersPermission: false,
      },
    ],
    ["expo-notifications", { icon: MARK, color: TEAL }],
    ["react-native-maps", { androidGoogleMapsApiKey: googleMapsKey }],
  ],
};

// expo-notifications asks for remote push, which the app does not use and a free account cannot sign.
export default withEntitlementsPlist(config, (project) => {
  delete project.modResults["aps-environment"];
  return project;
});
