import NetInfo from "@react-native-community/netinfo";
import { act, render, screen } from "@testing-library/react-native";
import { AppState } from "react-native";
import { Provider } from "react-redux";
import { ThemeProvider } from "@/components/app/ThemeProvider";
import { SyncIndicator } from "@/components/sync/SyncIndicator";
import { subscribeToResume } from "@/lib/network";
import { signedIn } from "@/slices/accountSlice";
import { syncStatusChanged } from "@/slices/syncSlice";
import { createTestDevice } from "../support/store";

async function renderIndicator(plan, status) {
  const device = await createTestDevice();
  device.dispatch(signedIn({ uid: "owner", email: "owner@fairfour.test" }));
  device.setPlan(plan);
  render(
    <Provider store={device.store}>
      <ThemeProvider appearance="light">
        <SyncIndicator />
      </ThemeProvider>
    </Provider>,
  );

  await act(async () => device.dispatch(syncStatusChanged(status)));
}

test.each([
  ["synced", "Synced"],
  ["syncing", "Syncing"],
  ["paused", "Saved here"],
])("outside a session, the paid plan's %s status reads %s", async (status, expectedLabel) => {
  await renderIndicator("pro", status);
  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

test("outside a session, the free plan shows no status", async () => {
  await renderIndicator("free", "synced");
  expect(screen.queryByText(/Synced|Saved here/)).toBeNull();
});

describe("subscribeToResume", () => {
  let listener, reportConnection, reportAppState;

  beforeEach(() => {
    const addAppStateListener = jest.spyOn(AppState, "addEventListener");
    listener = jest.fn();
    subscribeToResume(listener);
    reportConnection = NetInfo.addEventListener.mock.lastCall[0];
    reportAppState = addAppStateListener.mock.lastCall[1];
  });

  test("fires once when the network returns", () => {
    for (const isConnected of [null, true, false, true, true]) reportConnection({ isConnected });

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("fires when the app returns from the background", () => {
    for (const status of ["background", "active"]) reportAppState(status);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test("ignores a system overlay", () => {
    for (const status of ["inactive", "active"]) reportAppState(status);

    expect(listener).not.toHaveBeenCalled();
  });
});
