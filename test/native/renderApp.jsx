import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { Linking, Platform } from "react-native";

import { createApp } from "@/App";
import { createLocalBilling } from "@/dev/billing/localBilling";

/**
 * Launches the whole app in local mode, with the local billing.
 *
 * `path` is the link that opens the app, such as "settings". `services` overrides what the entry
 * point hands in. `isRelaunch` keeps what the previous launch stored.
 */
export async function renderApp({ path, plan = "free", services, isRelaunch = false } = {}) {
  if (!isRelaunch) await AsyncStorage.clear();
  const billing = createLocalBilling();
  if (plan === "pro") await billing.setSubscriptionStatus("active");
  jest.spyOn(Linking, "getInitialURL").mockResolvedValue(path ? `fairfour://${path}` : null);

  const App = createApp({
    firebase: null,
    billing,
    linkBaseUrl: null,
    privacyUrl: null,
    termsUrl: null,
    ...services,
  });
  await renderAsync(<App />);
  await screen.findAllByText(/./, {}, { timeout: 60_000 });
  return { billing };
}

/** Waits for the control, presses it, and lets the promises that the press started settle. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export const pressButton = (name) => pressControl("button", name);

export const pressTab = (name) => pressControl(Platform.OS === "ios" ? "button" : "tab", name);
