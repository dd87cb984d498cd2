import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import { Platform } from "react-native";

import { createApp } from "@/App";
import { readAppConfig } from "@/lib/appConfig";
import { createFirebaseConnection } from "@/lib/firebase/connection";

import { createLocalBilling } from "./billing/localBilling";
import { EMULATOR_OPTIONS } from "./emulatorProject";
import { polyfillRandomUuid } from "./randomUuid";
import { createBillingPanel } from "./panel/BillingPanel";

function connectToEmulators(host: string) {
  return createFirebaseConnection(EMULATOR_OPTIONS, async () => {
    const { createEmulatorConnector } = await import("./connectEmulators");
    return createEmulatorConnector(host);
  });
}

function getDevServerUrl(): string | null {
  if (Platform.OS === "web") return window.location.origin;
  const hostUri = Constants.expoConfig?.hostUri;
  return hostUri ? `http://${hostUri}` : null;
}

if (Platform.OS === "web") polyfillRandomUuid();

const emulatorHost = process.env.EXPO_PUBLIC_EMULATOR_HOST;
const billing = createLocalBilling();

registerRootComponent(
  createApp({
    ...readAppConfig(),
    firebase: emulatorHost ? connectToEmulators(emulatorHost) : null,
    billing,
    linkBaseUrl: getDevServerUrl(),
    SettingsExtension: createBillingPanel(billing),
  }),
);
