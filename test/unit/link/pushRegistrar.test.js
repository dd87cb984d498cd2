import { createPushRegistrar } from "@/services/liveLink/pushRegistrar";
import { createFunctionError } from "@/test/support/account";

const REGISTRATION = { pushToken: "device-token", platform: "ios" };

function createRegistrar(overrides) {
  const settings = {
    hasPermission: async () => true,
    getRegistration: async () => REGISTRATION,
    setWatch: jest.fn(async () => null),
    onStatusChange: jest.fn(),
    ...overrides,
  };
  const registrar = createPushRegistrar(settings);
  async function registerPlayer(playerId) {
    registrar.registerPlayer(playerId);
    await jest.advanceTimersByTimeAsync(0);
  }
  return { ...settings, registerPlayer };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("sends the player with the device token", async () => {
  const { registerPlayer, setWatch, onStatusChange } = createRegistrar();
  await registerPlayer("ana");
  expect(setWatch).toHaveBeenCalledWith({ playerId: "ana", ...REGISTRATION });
  expect(onStatusChange).toHaveBeenLastCalledWith("registered");
});

test.each([
  ["denied", "permission", { hasPermission: async () => false }],
  ["unavailable", "a device token", { getRegistration: async () => null }],
])("reports %s and sends nothing without %s", async (expectedStatus, _description, overrides) => {
  const { registerPlayer, setWatch, onStatusChange } = createRegistrar(overrides);
  await registerPlayer("ana");
  expect(setWatch).not.toHaveBeenCalled();
  expect(onStatusChange).toHaveBeenLastCalledWith(expectedStatus);
});

test("reports unavailable until a retry succeeds", async () => {
  const { registerPlayer, setWatch, onStatusChange } = createRegistrar();
  setWatch.mockRejectedValueOnce(createFunctionError("internal"));
  await registerPlayer("ana");
  await jest.advanceTimersByTimeAsync(1000);
  expect(onStatusChange.mock.calls).toEqual([["unavailable"], ["registered"]]);
});

test("does not retry when the link has reached its watch limit", async () => {
  const { registerPlayer, setWatch } = createRegistrar();
  setWatch.mockRejectedValue(createFunctionError("resource-exhausted"));
  await registerPlayer("ana");
  expect(jest.getTimerCount()).toBe(0);
});

test("sends only the latest choice after a slow request", async () => {
  const { registerPlayer, setWatch } = createRegistrar();
  setWatch.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5000)));
  for (const playerId of ["ana", "ben", null]) await registerPlayer(playerId);
  await jest.advanceTimersByTimeAsync(5000);
  expect(setWatch.mock.calls.map(([request]) => request.playerId)).toEqual(["ana", null]);
});
