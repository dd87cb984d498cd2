import { configureStore } from "@reduxjs/toolkit";

import { startEntitlementSync } from "@/services/billing/entitlementSync";
import { signedIn } from "@/slices/accountSlice";
import { selectIsPlanKnown, selectPlan } from "@/slices/planSlice";
import { rootReducer } from "@/slices/rootReducer";
import {
  ANA,
  createFirebaseStub,
  createFunctionError,
  createProEntitlement,
} from "@/test/support/account";
import { DAY_MS, MINUTE_MS } from "@/utils/time";

jest.mock("@/lib/network", () => ({ subscribeToResume: () => () => {} }));
jest.mock("@/services/account/loadAccountClient", () => ({
  loadAccountClient: async () => ({ subscribeToEntitlement: () => () => {} }),
}));

const RENEWS_AT = 30 * DAY_MS;
const PRO = createProEntitlement(RENEWS_AT);

/** Signs in only if `callFunction` is given. */
async function startSync({ callFunction, billing = null }) {
  const store = configureStore({ reducer: rootReducer });
  const uid = callFunction ? ANA.uid : null;
  if (uid) store.dispatch(signedIn(ANA));
  const firebase = createFirebaseStub(callFunction);
  startEntitlementSync({ store, firebase, billing, uid });
  await jest.advanceTimersByTimeAsync(0);
  return store;
}

async function moveClockTo(time) {
  jest.setSystemTime(time);
  await jest.advanceTimersByTimeAsync(MINUTE_MS);
}

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
});

afterEach(() => {
  jest.useRealTimers();
});

test("with no billing and no account, the plan is known to be free", async () => {
  const state = (await startSync({})).getState();
  expect([selectPlan(state), selectIsPlanKnown(state)]).toEqual(["free", true]);
});

test("a plan that runs out while the app is open ends within a minute", async () => {
  const callFunction = jest
    .fn()
    .mockResolvedValueOnce(PRO)
    .mockResolvedValue({ ...PRO, plan: "free", status: "expired" });
  const store = await startSync({ callFunction });
  expect(selectPlan(store.getState())).toBe("pro");

  await moveClockTo(RENEWS_AT);
  expect(selectPlan(store.getState())).toBe("free");
});

test("offline, the plan outlasts its renewal date by the grace period only", async () => {
  const callFunction = jest
    .fn()
    .mockResolvedValueOnce(PRO)
    .mockRejectedValue(createFunctionError("internal"));
  const store = await startSync({ callFunction });

  await moveClockTo(RENEWS_AT + 2 * DAY_MS);
  expect(selectPlan(store.getState())).toBe("pro");
  await moveClockTo(RENEWS_AT + 3 * DAY_MS);
  expect(selectPlan(store.getState())).toBe("free");
});

test("an account keeps its own plan on a device whose purchase is another account's", async () => {
  const billing = {
    getEntitlement: async () => ({ entitlement: PRO, proof: "receipt" }),
    subscribeToChanges: () => () => {},
  };
  const callFunction = async (_, { proof }) =>
    proof ? Promise.reject(createFunctionError("already-exists")) : PRO;

  const store = await startSync({ callFunction, billing });

  expect(selectPlan(store.getState())).toBe("pro");
});
