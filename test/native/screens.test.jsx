import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { deviceDependencies } from "@/services/storage/deviceDependencies";

import { createTestDevice } from "../support/store";
import { findStretchedViews } from "./layout";
import { pressButton, renderApp } from "./renderApp";

const PHONE_SIZE = { width: 360, height: 740, scale: 3, fontScale: 1 };

// A signed-out organizer makes no request, but some controls appear only with a connection.
const UNUSED_FIREBASE = {};

/** Launches the app at `path` on a paid session in play, with one result. */
async function renderSession(path) {
  await AsyncStorage.clear();
  const { keyValueStore, now } = deviceDependencies;
  const device = await createTestDevice({ plan: "pro", keyValueStore, now });
  const sessionId = device.startSession({ players: 14, courts: 1 });
  device.finishMatch(sessionId);
  await device.flushStorage();
  await renderApp({
    path: path.replace(":id", sessionId),
    plan: "pro",
    services: { firebase: UNUSED_FIREBASE },
    isRelaunch: true,
  });
}

/** Each row holds a path, the buttons to press there, and text that then appears. */
const SCREENS = [
  ["", [], "New session"],
  ["", ["Watch with a code"], "Watch live"],
  ["new", [], "Number of courts"],
  ["players", [], "p01"],
  ["players", [/^p01/], "Points"],
  ["settings", [], "Voice and alerts"],
  ["settings", ["Delete all data on this device"], "Delete all data"],
  ["sign-in", [], "Password"],
  ["help", [], "Common questions"],
  ["sessions/:id/courts", [], "Waiting list"],
  ["sessions/:id/courts", ["Finish match"], "Save"],
  ["sessions/:id/courts", ["Court 1 options"], "Pause court"],
  ["sessions/:id/courts", ["Court 1 options", "Rename court"], "Court name"],
  ["sessions/:id/courts", [/^Up first details/], "These players take the next free court"],
  ["sessions/:id/courts", ["p05"], "Take a break"],
  ["sessions/:id/courts", ["p05", "Swap"], "Swap p05"],
  ["sessions/:id/courts", ["+ Player"], "Player name"],
  ["sessions/:id/courts", ["Share live link"], "Sign in to share"],
  ["sessions/:id/courts", ["Session menu"], "Last games"],
  ["sessions/:id/courts", ["Session menu", "Session settings"], "Target score"],
  ["sessions/:id/roster", [], "Done"],
  ["sessions/:id/roster", ["Edit p01"], "Delete player"],
  ["sessions/:id/roster", ["Saved players"], "Here"],
  ["sessions/:id/roster", ["Partner locks"], "Lock partners"],
  ["sessions/:id/import", [], "Sign-up list"],
  ["sessions/:id/leaderboard", [], "Streak"],
  ["sessions/:id/history", [], "Match 1"],
  ["sessions/:id/history", ["Match 1 options"], "Correct score"],
  ["sessions/:id/history", ["Share"], "Share image"],
  ["sessions/:id/summary", [], "End session"],
  ["sessions/:id/summary", ["Export DUPR"], "DUPR match file"],
  ["sessions/:id/bracket", [], "Start bracket"],
  ["sessions/:id/bracket", ["Start bracket"], "Go to courts"],
  ["sessions/:id/tv", [], "Up first"],
];

beforeAll(() => Dimensions.set({ window: PHONE_SIZE, screen: PHONE_SIZE }));

test.each(SCREENS)(
  "/%s after pressing %p is laid out as in a browser",
  async (path, buttonNames, expectedText) => {
    await renderSession(path);
    for (const name of buttonNames) await pressButton(name);
    await screen.findAllByText(expectedText);

    expect(await findStretchedViews(screen.toJSON(), PHONE_SIZE)).toEqual([]);
  },
);
