import { act, fireEvent, screen } from "@testing-library/react-native";
import { File } from "expo-file-system";
import * as Haptics from "expo-haptics";
import * as Linking from "expo-linking";
import { shareAsync } from "expo-sharing";
import * as Speech from "expo-speech";
import { Appearance, Platform } from "react-native";

import { shareTextFile } from "@/services/export/shareFile";

import { pressButton, pressControl, renderApp } from "./renderApp";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

const openSettings = (options) => renderApp({ path: "settings", ...options });

test("subscribing without an account unlocks Pro and closes the sheet", async () => {
  await openSettings();
  await pressButton("Upgrade");
  await pressButton("Subscribe");

  expect(await screen.findByText("Pro plan")).toBeOnTheScreen();
  expect(screen.queryByText("Upgrade to Pro")).toBeNull();
});

test("without billing, Upgrade lists the benefits and sells nothing", async () => {
  await openSettings({ services: { billing: null } });
  await pressButton("Upgrade");

  expect(screen.getByText("Cloud sync across devices")).toBeOnTheScreen();
  expect(screen.getByText("Subscriptions are not available in this build.")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Subscribe" })).toBeNull();
});

test("offers that failed to load can be loaded again", async () => {
  const { billing } = await openSettings();
  jest.spyOn(billing, "getOffers").mockRejectedValueOnce(new Error("Store unavailable"));
  await pressButton("Upgrade");
  await pressButton("Retry");

  expect(await screen.findByRole("radio", { name: /^Yearly/ })).toBeChecked();
});

test("a lapse in the store returns the device to the free plan", async () => {
  const { billing } = await openSettings({ plan: "pro" });
  await screen.findByText("Pro plan");

  await act(() => billing.setSubscriptionStatus("expired"));

  expect(await screen.findByText("Pro has expired. Nothing was deleted.")).toBeOnTheScreen();
});

test("Manage subscription opens the platform's store", async () => {
  await openSettings({ plan: "pro" });
  await pressButton("Manage subscription");

  const expectedHost = Platform.select({ ios: "apps.apple.com", android: "play.google.com" });
  expect(Linking.openURL).toHaveBeenLastCalledWith(expect.stringContaining(expectedHost));
});

test("Upgrade links to the configured privacy policy", async () => {
  await openSettings({ services: { privacyUrl: "https://example.com/privacy" } });
  await pressButton("Upgrade");
  await pressButton("Privacy policy");

  expect(Linking.openURL).toHaveBeenLastCalledWith("https://example.com/privacy");
});

test("choosing a voice rate speaks a sample at that rate", async () => {
  await openSettings();
  await pressControl("radio", "Fast");

  expect(Speech.speak).toHaveBeenLastCalledWith(
    expect.any(String),
    expect.objectContaining({ rate: 1.2 }),
  );
});

test("turning Vibration off stops haptics", async () => {
  await openSettings();
  Haptics.selectionAsync.mockClear();
  await pressControl("radio", "Slow");
  await pressControl("switch", "Vibration");
  await pressControl("radio", "Fast");

  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

test("the Appearance setting also applies to what the system draws", async () => {
  const setColorScheme = jest.spyOn(Appearance, "setColorScheme");
  await openSettings();
  await pressControl("radio", "Dark");

  expect(setColorScheme).toHaveBeenLastCalledWith("dark");
});

test("Help keeps an unsent message when the organizer leaves and returns", async () => {
  await openSettings();
  await pressButton("Help");
  fireEvent.changeText(await screen.findByLabelText("Message"), "Add a ladder mode");
  await pressButton("Back");
  await pressButton("Help");

  expect(await screen.findByLabelText("Message")).toHaveDisplayValue("Add a ladder mode");
});

test("Sign in says so when the build has no Firebase project", async () => {
  await renderApp({ path: "sign-in" });

  expect(await screen.findByText("Accounts are not available in this build")).toBeOnTheScreen();
});

test("Sign in shows each field's error without contacting the server", async () => {
  const firebase = { getOrganizerClient: jest.fn() };
  await renderApp({ path: "sign-in", services: { firebase } });
  fireEvent.changeText(await screen.findByLabelText("E-mail"), "ana");
  await pressButton("Sign in");

  expect(screen.getByText("Enter a valid e-mail address")).toBeOnTheScreen();
  expect(screen.getByText("Enter your password")).toBeOnTheScreen();
  expect(firebase.getOrganizerClient).not.toHaveBeenCalled();
});

test("Settings offers exact alarms on Android 14, and never on iOS", async () => {
  const versionSpy = jest.spyOn(Platform, "Version", "get").mockReturnValue(34);
  await openSettings({ plan: "pro" });
  await screen.findByText("Pro plan");
  expect(screen.queryByText("On-time alerts") !== null).toBe(Platform.OS === "android");
  versionSpy.mockRestore();
});

test("deleting all data deletes the files that were exported", async () => {
  await shareTextFile({ baseName: "results", extension: "csv", text: "Ana,11" });
  const exportFile = new File(shareAsync.mock.lastCall[0]);
  await openSettings();
  expect(exportFile.exists).toBe(true);

  await pressButton("Delete all data on this device");
  await pressButton("Delete all data");

  await screen.findByText("All data deleted");
  expect(exportFile.exists).toBe(false);
});
