import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import * as Notifications from "expo-notifications";
import * as ScreenOrientation from "expo-screen-orientation";

import { attachBoardListeners } from "@/services/liveLink/boardListeners";
import { createBoard, createSnapshot } from "@/test/support/liveBoard";
import { createSessionDriver } from "@/test/support/session";

import { pressButton, renderApp } from "./renderApp";

jest.mock("@/services/liveLink/boardListeners", () => ({
  signInWithCustomToken: async () => {},
  attachBoardListeners: jest.fn(() => () => {}),
}));

jest.mock("expo-screen-orientation", () => ({
  OrientationLock: { LANDSCAPE: "landscape" },
  lockAsync: jest.fn(async () => {}),
  unlockAsync: jest.fn(async () => {}),
}));

const SHARE_CODE = "K7M2P01X";
const ON_DECK_PUSH = {
  request: { content: { data: { type: "onDeck", shareCode: SHARE_CODE, turnKey: "turn-1" } } },
};

/** p01–p04 are on court, p05–p08 on "Up first" and p09–p12 on "Up next". */
async function launchSpectator(path) {
  const driver = createSessionDriver({ players: 12, mode: "fcfo" });
  const callFunction = jest.fn(async (name) =>
    name === "joinSession"
      ? { snapshot: createSnapshot(driver), token: "token", expiresAt: Infinity, isOwnerPro: true }
      : null,
  );
  const firebase = {
    getSpectatorClient: async () => ({ callFunction, reconnect: async () => {} }),
  };
  await renderApp({ path, services: { firebase } });
  await waitFor(() => expect(attachBoardListeners).toHaveBeenCalled());

  const publishBoard = () =>
    act(async () => attachBoardListeners.mock.lastCall[2].onBoard(createBoard(driver)));
  await publishBoard();
  return { driver, callFunction, publishBoard };
}

const openLiveView = () => launchSpectator(`live/${SHARE_CODE}`);

const pressName = (name) => act(async () => fireEvent.press(screen.getAllByLabelText(name)[0]));

async function isPushShown() {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
  return (await handleNotification(ON_DECK_PUSH)).shouldShowBanner;
}

beforeEach(() => jest.clearAllMocks());

test("choosing a name asks for permission and registers the device token", async () => {
  const { callFunction } = await openLiveView();
  await pressName("p09");
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(callFunction).toHaveBeenLastCalledWith(
    "setWatch",
    expect.objectContaining({ playerId: "p09", pushToken: "push-token" }),
  );
  expect(screen.queryByText(/Alerts work only/)).toBeNull();
});

test("entering Up first flashes and vibrates", async () => {
  const { driver, publishBoard } = await openLiveView();
  await pressName("p09");
  driver.finishCourt();
  await publishBoard();
  expect(screen.getByText("You're on deck")).toBeOnTheScreen();
  expect(Haptics.notificationAsync).toHaveBeenCalled();
});

test("a denied permission shows the foreground-only note", async () => {
  await Notifications.getPermissionsAsync.withImplementation(
    async () => ({ granted: false }),
    async () => {
      await openLiveView();
      await pressName("p09");
    },
  );
  expect(screen.getByText("Alerts work only while this screen is open.")).toBeOnTheScreen();
  expect(screen.getByText("Open Settings")).toBeOnTheScreen();
});

test("a push is hidden over the live view and shown over other screens", async () => {
  await openLiveView();
  expect(await isPushShown()).toBe(false);
  await pressButton("Back");
  await screen.findByText("New session", {}, { timeout: 60_000 });
  expect(await isPushShown()).toBe(true);
});

test("the push that launched the app opens its live view", async () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({ notification: ON_DECK_PUSH });
  await launchSpectator();
  expect(screen.getByText("Tap your name")).toBeOnTheScreen();
});

test("the TV view shows the courts and the join code", async () => {
  await launchSpectator(`live/${SHARE_CODE}/tv`);
  fireEvent(screen.getByTestId("tv-courts"), "layout", {
    nativeEvent: { layout: { width: 570, height: 300 } },
  });
  expect(screen.getByLabelText("Court 1")).toHaveTextContent(/p01/);
  expect(screen.getByLabelText("Join code")).toHaveTextContent(/K7M2\sP01X/);
});

test("the TV view holds landscape until it is closed", async () => {
  await openLiveView();
  await pressButton("Full-screen");
  await waitFor(() => expect(ScreenOrientation.lockAsync).toHaveBeenCalledWith("landscape"));
  await pressButton("Exit full-screen");
  expect(ScreenOrientation.unlockAsync).toHaveBeenCalledTimes(1);
});

test("a build with no cloud says that links are not available", async () => {
  await renderApp({ path: `live/${SHARE_CODE}` });
  expect(screen.getByText("Live links aren't available")).toBeOnTheScreen();
});
