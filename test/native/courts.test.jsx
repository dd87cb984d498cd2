import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, within } from "@testing-library/react-native";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import * as Notifications from "expo-notifications";
import * as Speech from "expo-speech";

import { MatchCard } from "@/components/match/MatchCard";
import { Text } from "@/components/ui/Text";
import { deviceDependencies } from "@/services/storage/deviceDependencies";
import { MINUTE_MS, SECOND_MS } from "@/utils/time";

import { createTestDevice } from "../support/store";
import { pressButton, pressTab, renderApp } from "./renderApp";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

// Both mocks render the real component and record each render.
jest.mock("@/components/match/MatchCard", () => ({
  MatchCard: jest.fn(jest.requireActual("@/components/match/MatchCard").MatchCard),
}));
jest.mock("@/components/ui/Text", () => ({
  Text: jest.fn(jest.requireActual("@/components/ui/Text").Text),
}));

const START_TIME = Date.now() - (Date.now() % MINUTE_MS);
const TICK_TIMEOUT = { timeout: 10_000 };

const setElapsedTime = (elapsedMs) =>
  jest.spyOn(Date, "now").mockReturnValue(START_TIME + elapsedMs);
const getCourt = (courtNumber) => within(screen.getByLabelText(`Court ${courtNumber}`));
const getCourtPlayers = (courtNumber) =>
  getCourt(courtNumber)
    .getAllByTestId("player-seat")
    .map((seat) => seat.props.accessibilityLabel);
const getCourtScore = (courtNumber) =>
  getCourt(courtNumber)
    .getAllByTestId("live-score")
    .map((score) => score.props.children);

async function renderStoredSession(setup) {
  await AsyncStorage.clear();
  const device = await createTestDevice({
    plan: "pro",
    keyValueStore: deviceDependencies.keyValueStore,
  });
  const sessionId = device.startSession(setup);
  await device.flushStorage();
  await renderApp({ path: `sessions/${sessionId}/courts`, plan: "pro", isRelaunch: true });
  await screen.findByLabelText(`Court ${setup.courts ?? 1}`, {}, TICK_TIMEOUT);
}

beforeEach(() => {
  jest.clearAllMocks();
  setElapsedTime(0);
});

test("an organizer goes from Home to a finished match and undoes it", async () => {
  await renderApp();
  await pressButton("New session");
  await pressButton("Start");
  for (const name of ["Ana", "Ben", "Cleo", "Dev", "Eli"]) {
    const nameField = await screen.findByLabelText("Player name");
    fireEvent.changeText(nameField, name);
    await act(async () => fireEvent(nameField, "submitEditing"));
  }
  await pressButton("Done");
  await screen.findByLabelText("Court 1");
  const firstPlayers = getCourtPlayers(1);
  expect(Speech.speak.mock.calls[0][0]).toMatch(/^Court 1: Ana and \w+ versus \w+ and \w+$/);

  await pressButton("Finish match");
  fireEvent.press((await screen.findAllByRole("button", { name: "7" }))[1]);
  await pressButton("Save");
  expect(getCourtPlayers(1)).toContain("Eli");

  await pressButton("Undo last");
  expect(getCourtPlayers(1)).toEqual(firstPlayers);
  expect(getCourtScore(1)).toEqual([11, 7]);
});

test("a score tap re-renders only its own court card", async () => {
  await renderStoredSession({ players: 20, courts: 3 });
  jest.clearAllMocks();

  fireEvent.press(getCourt(2).getAllByRole("button", { name: /^Increase/ })[0]);

  expect(getCourtScore(2)).toEqual([1, 0]);
  expect(MatchCard.mock.calls.map(([props]) => props.title)).toEqual(["Court 2"]);
  const renderedTexts = Text.mock.calls.map(([props]) => props.children);
  expect(renderedTexts).toEqual(["Court 2", "0:00", "Finish match", 1, "VS", 0]);
});

test("a finish re-renders no other court card", async () => {
  await renderStoredSession({ players: 20, courts: 3 });
  fireEvent.press(getCourt(2).getByRole("button", { name: "Finish match" }));
  fireEvent.press((await screen.findAllByRole("button", { name: "7" }))[1]);
  jest.clearAllMocks();

  await pressButton("Save");

  expect(MatchCard.mock.calls.map(([props]) => props.title)).toEqual(["Court 2"]);
});

test("a clock tick re-renders only the clocks", async () => {
  await renderStoredSession({ players: 20, courts: 3 });
  // The list mounts its rows over several frames, which end before the first tick.
  setElapsedTime(SECOND_MS);
  await screen.findAllByText("0:01", {}, TICK_TIMEOUT);
  jest.clearAllMocks();

  setElapsedTime(2 * SECOND_MS);
  await screen.findAllByText("0:02", {}, TICK_TIMEOUT);

  expect(Text.mock.calls.map(([props]) => props.children)).toEqual(["0:02", "0:02", "0:02"]);
});

test("the screen stays awake only while the live view is in front", async () => {
  await renderStoredSession({ players: 4 });
  expect(activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(deactivateKeepAwake).not.toHaveBeenCalled();

  await pressTab("History");

  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

test("a timed match schedules a local notification for its end", async () => {
  await renderStoredSession({ players: 4, matchMinutes: 10 });

  expect(Notifications.scheduleNotificationAsync).toHaveBeenLastCalledWith({
    content: expect.objectContaining({ title: "Time on court 1", sound: "time_up.wav" }),
    trigger: { type: "date", date: START_TIME + 10 * MINUTE_MS, channelId: "time-up" },
  });
});
