const path = require("node:path");

const withoutCloudBackup = require("./plugins/withoutCloudBackup");
const { light, dark } = require("./src/theme/tokens.json");

// Relative to whichever project loads this file, since dev/ does too.
module.exports = ({ projectRoot }) => {
  const asset = (name) =>
    path.relative(projectRoot, path.join(__dirname, "assets", name));

  return {
    name: "Minutewell",
    slug: "minutewell",
    scheme: "minutewell",
    version: require("./package.json").version,
    icon: asset("icon.png"),
    userInterfaceStyle: "automatic",
    ios: {
      bundleIdentifier: "app.minutewell",
      supportsTablet: true,
      infoPlist: {
        NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
        NSLocalNetworkUsageDescription:
          "Minutewell connects to your company's server if that is on this network.",
        NSPhotoLibraryAddUsageDescription:
          "Minutewell saves a meeting's photo to your library when you ask it to.",
      },
    },
    android: {
      package: "app.minutewell",
      allowBackup: false,
      blockedPermissions: ["android.permission.SYSTEM_ALERT_WINDOW"],
      adaptiveIcon: {
        foregroundImage: asset("adaptive-icon.png"),
        monochromeImage: asset("adaptive-icon.png"),
        backgroundColor: light.accent,
      },
    },
    web: { output: "single" },
    plugins: [
      [
        "expo-calendar",
        {
          calendarPermission:
            "Minutewell lists your events as meetings. An event stays on this device until you edit or start it.",
          remindersPermission: false,
        },
      ],
      [
        "expo-audio",
        {
          microphonePermission:
            "Minutewell records a meeting when you ask it to. Recordings stay on this device.",
          enableBackgroundRecording: true,
          enableBackgroundPlayback: false,
        },
      ],
      [
        "expo-image-picker",
        {
          cameraPermission:
            "Minutewell uses the camera to attach a photo, such as a whiteboard, to a meeting.",
          photosPermission:
            "Minutewell attaches the photos that you choose to a meeting.",
        },
      ],
      withoutCloudBackup,
      "expo-localization",
      [
        "expo-notifications",
        { icon: asset("notification-icon.png"), color: light.accent },
      ],
      ["expo-secure-store", { faceIDPermission: false }],
      "expo-sqlite",
      [
        "expo-splash-screen",
        {
          image: asset("splash-icon.png"),
          imageWidth: 96,
          backgroundColor: light.background,
          dark: { backgroundColor: dark.background },
        },
      ],
    ],
  };
};
