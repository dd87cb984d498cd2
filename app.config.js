const path = require("node:path");

const { version } = require("./package.json");

const APP_ID = "app.fairfour";
const BRAND_BLUE = "#1565C0";
const SPLASH_NAVY = "#0B1F3F";

// Libraries declare these in their manifests. The app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
];

/** The deployment's settings. Each is optional; with no Firebase project the app is local only. */
function readDeployment(env) {
  return {
    firebase: env.FIREBASE_PROJECT_ID
      ? {
          projectId: env.FIREBASE_PROJECT_ID,
          apiKey: readRequiredVariable(env, "FIREBASE_API_KEY"),
        }
      : undefined,
    linkBaseUrl: readOriginVariable(env, "LINK_BASE_URL"),
    privacyUrl: readUrlVariable(env, "PRIVACY_URL")?.href,
    termsUrl: readUrlVariable(env, "TERMS_URL")?.href,
  };
}

function readRequiredVariable(env, name) {
  const value = env[name];
  if (!value) throw new Error(`The environment variable ${name} is required`);
  return value;
}

function readUrlVariable(env, name) {
  const value = env[name];
  if (value && !URL.canParse(value)) throw new Error(`${name} must be a URL, got "${value}"`);
  return value ? new URL(value) : undefined;
}

function readOriginVariable(env, name) {
  const url = readUrlVariable(env, name);
  if (url && url.pathname !== "/") throw new Error(`${name} must have no path, got "${url}"`);
  return url?.origin;
}

module.exports = ({ projectRoot }) => {
  // Expo resolves paths against the project root, which is dev/ for the dev entry.
  const getAssetPath = (name) => path.relative(projectRoot, path.join(__dirname, "assets", name));
  const deployment = readDeployment(process.env);
  const linkHosts = deployment.linkBaseUrl ? [new URL(deployment.linkBaseUrl).hostname] : [];

  return {
    name: "Fairfour",
    slug: "fairfour",
    description: "Fair court rotation and scoring for pickleball open play.",
    version,
    scheme: "fairfour",
    platforms: ["ios", "android", "web"],
    orientation: "default",
    userInterfaceStyle: "automatic",
    primaryColor: BRAND_BLUE,
    icon: getAssetPath("images/icon.png"),
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      associatedDomains: linkHosts.map((host) => `applinks:${host}`),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
      // Without it, Android 12 and later may deliver a time-up notification minutes late.
      permissions: ["android.permission.SCHEDULE_EXACT_ALARM"],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      adaptiveIcon: {
        foregroundImage: getAssetPath("images/adaptive-icon.png"),
        monochromeImage: getAssetPath("images/adaptive-icon.png"),
        backgroundColor: BRAND_BLUE,
      },
      intentFilters: linkHosts.map((host) => ({
        action: "VIEW",
        autoVerify: true,
        category: ["BROWSABLE", "DEFAULT"],
        data: [{ scheme: "https", host, pathPrefix: "/live/" }],
      })),
    },
    web: { output: "single", favicon: getAssetPath("images/favicon.png") },
    plugins: [
      [
        "expo-audio",
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      [
        "expo-notifications",
        {
          icon: getAssetPath("images/notification-icon.png"),
          color: BRAND_BLUE,
          sounds: [getAssetPath("sounds/chime.wav"), getAssetPath("sounds/time_up.wav")],
        },
      ],
      [
        "expo-splash-screen",
        {
          image: getAssetPath("images/adaptive-icon.png"),
          imageWidth: 240,
          backgroundColor: SPLASH_NAVY,
        },
      ],
    ],
    extra: deployment,
  };
};
