import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { ResultsList } from "@/components/stats/ResultsList";
import { deviceDependencies } from "@/services/storage/deviceDependencies";
import { createTestDevice } from "@/test/support/store";
import { pressButton, pressControl, pressTab, renderApp } from "./renderApp";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock("react-native-view-shot", () => ({ captureRef: async () => "aW1hZ2U=" }));
// Renders the real component and records each render.
jest.mock("@/components/stats/ResultsList", () => ({
  ResultsList: jest.fn(jest.requireActual("@/components/stats/ResultsList").ResultsList),
}));

const LOAD_TIMEOUT = { timeout: 10_000 };

/** Launches the app on a paid session with one result. `getPath` receives the session's id. */
async function renderWithResult(getPath) {
  await AsyncStorage.clear();
  const device = await createTestDevice({
    plan: "pro",
    keyValueStore: deviceDependencies.keyValueStore,
  });
  const sessionId = device.startSession({ players: 4 });
  device.finishMatch(sessionId);
  await device.flushStorage();
  await renderApp({ path: getPath(sessionId), plan: "pro", isRelaunch: true });
}

const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

beforeEach(() => jest.clearAllMocks());

describe("the summary", () => {
  beforeEach(async () => {
    await renderWithResult((sessionId) => `sessions/${sessionId}/summary`);
    await screen.findByLabelText("Overview", {}, LOAD_TIMEOUT);
  });

  test("shows the leaderboard, the history and the fairness panel", async () => {
    expect(await screen.findAllByLabelText(/rank 1, 1 win, 0 losses/)).toHaveLength(2);
    await pressControl("radio", "History");
    expect(await screen.findByLabelText(/ beat .* 11–7$/)).toBeOnTheScreen();
    await pressControl("radio", "Fairness");
    expect(await screen.findAllByLabelText(/: Games 1, Longest wait/)).toHaveLength(4);
  });

  test("writes the CSV file with its byte order mark and shares it", async () => {
    await pressButton("Export CSV");
    const { uri, name, parentDirectory } = getSharedFile();
    const bytes = await getSharedFile().bytes();
    expect(parentDirectory.uri).toBe(new Directory(Paths.cache, "exports").uri);
    expect(name).toMatch(/^fairfour-.*-thursday-night\.csv$/);
    expect(Buffer.from(bytes).toString()).toMatch(/^\uFEFFSession,.*,11,7,A\r\n$/s);
    expect(shareAsync).toHaveBeenCalledWith(uri, {
      mimeType: "text/csv",
      UTI: "public.comma-separated-values-text",
    });
  });

  test("ignores a second export while the share sheet is open", async () => {
    shareAsync.mockReturnValueOnce(new Promise(() => {}));
    await pressButton("Export JSON");
    await pressButton("Export JSON");
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  test("reports an export that cannot be written", async () => {
    jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
      throw new Error("No space left on device");
    });
    await pressButton("Export JSON");
    expect(await screen.findByText("Couldn't export the file")).toBeOnTheScreen();
  });

  test("shares the results as text", async () => {
    jest.spyOn(Share, "share").mockResolvedValue({ action: Share.sharedAction });
    await pressButton("Share");
    await pressButton("Share text");
    expect(Share.share.mock.lastCall[0]).toEqual({
      title: "Thursday night",
      message: expect.stringContaining("11–7"),
    });
  });

  test("shares the results as an image", async () => {
    await pressButton("Share");
    await pressButton("Share image");
    const pngUri = expect.stringMatching(/\.png$/);
    expect(await getSharedFile().base64()).toBe("aW1hZ2U=");
    expect(shareAsync).toHaveBeenCalledWith(pngUri, { mimeType: "image/png", UTI: "public.png" });
  });
});

describe("tabs that are out of focus", () => {
  beforeEach(async () => {
    await renderWithResult((sessionId) => `sessions/${sessionId}/leaderboard`);
    await screen.findAllByLabelText(/^Leader 1/, {}, LOAD_TIMEOUT);
    await pressTab("History");
    await pressTab("Courts");
    await screen.findByLabelText("Court 1", {}, LOAD_TIMEOUT);
    ResultsList.mockClear();
  });

  test("do not render on a score tap", async () => {
    const [increaseButton] = screen.getAllByRole("button", { name: /^Increase/ });
    await act(async () => fireEvent.press(increaseButton));
    expect(screen.getAllByTestId("live-score")[0]).toHaveTextContent("1");
    expect(ResultsList).not.toHaveBeenCalled();
  });

  test("render a finish only once they are focused again", async () => {
    await pressButton("Finish match");
    await act(async () => fireEvent.press(screen.getAllByText("7")[0]));
    await pressButton("Save");
    expect(ResultsList).not.toHaveBeenCalled();
    await pressTab("History");
    expect(await screen.findByLabelText("Match 2")).toBeOnTheScreen();
  });
});

test("player records list each saved player", async () => {
  await renderWithResult(() => "players");
  expect(await screen.findAllByLabelText(/^p0\d, 1 session/, {}, LOAD_TIMEOUT)).toHaveLength(4);
});

test("Bracket Tools previews a draw and starts it", async () => {
  await renderWithResult((sessionId) => `sessions/${sessionId}/bracket`);
  await screen.findByText("Preview: 2 teams, 1 match", {}, LOAD_TIMEOUT);
  await pressButton("Start bracket");
  expect(await screen.findByLabelText("Final")).toHaveTextContent(/Court 1/);
});
