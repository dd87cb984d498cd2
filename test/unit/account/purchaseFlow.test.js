import { purchasePlan, restorePurchase } from "@/services/billing/purchaseFlow";
import { signedIn, signedOut } from "@/slices/accountSlice";
import { selectPlan, serverEntitlementReceived } from "@/slices/planSlice";
import {
  ANA,
  createFirebaseStub,
  createFunctionError,
  createProEntitlement,
} from "@/test/support/account";
import { createTestDevice } from "@/test/support/store";

const PRO = createProEntitlement(Number.MAX_SAFE_INTEGER);
const EXPIRED = { plan: "free", status: "expired", renewsAt: null, paidUntil: 1, checkedAt: 0 };
const BILLING = { purchase: async () => ({ entitlement: PRO, proof: "receipt" }) };

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

async function runPurchase({ billing = BILLING, callFunction }) {
  const result = await device.dispatch(
    purchasePlan(createFirebaseStub(callFunction), billing, "pro"),
  );
  return { result, plan: selectPlan(device.getState()) };
}

describe("signed out", () => {
  test("a purchase unlocks the paid plan without the server", async () => {
    const callFunction = jest.fn();
    expect(await runPurchase({ callFunction })).toEqual({ result: "unlocked", plan: "pro" });
    expect(callFunction).not.toHaveBeenCalled();
  });

  test.each([
    ["cancelled", async () => null],
    ["storeFailed", () => Promise.reject(new Error("Payment declined"))],
  ])("a purchase that ends as %s leaves the plan free", async (result, purchase) => {
    expect(await runPurchase({ billing: { purchase } })).toEqual({ result, plan: "free" });
  });

  test("restoring an expired subscription finds nothing", async () => {
    const billing = { restore: async () => ({ entitlement: EXPIRED, proof: "receipt" }) };
    expect(await device.dispatch(restorePurchase(null, billing))).toBe("noSubscription");
  });
});

describe("signed in", () => {
  beforeEach(() => {
    device.dispatch(signedIn(ANA));
  });

  test("the server verifies the proof and grants the plan", async () => {
    const callFunction = jest.fn(async () => PRO);
    expect(await runPurchase({ callFunction })).toEqual({ result: "unlocked", plan: "pro" });
    expect(callFunction).toHaveBeenCalledWith("checkEntitlement", { proof: "receipt" });
  });

  test.each([
    ["internal", "awaitingServer"],
    ["already-exists", "otherAccount"],
    ["unauthenticated", "signInExpired"],
    ["permission-denied", "unverified"],
    ["failed-precondition", "unverified"],
  ])("the server error %s ends as %s and leaves the plan free", async (code, result) => {
    const callFunction = () => Promise.reject(createFunctionError(code));
    expect(await runPurchase({ callFunction })).toEqual({ result, plan: "free" });
  });

  test("a reply that arrives after sign-out is not stored", async () => {
    await runPurchase({
      async callFunction() {
        device.dispatch(signedOut());
        return PRO;
      },
    });
    expect(device.getState().plan.server).toBeNull();
  });

  test("a slow reply does not replace a newer answer from the listener", async () => {
    const { plan } = await runPurchase({
      async callFunction() {
        device.dispatch(serverEntitlementReceived({ uid: ANA.uid, entitlement: EXPIRED }));
        return PRO;
      },
    });
    expect(plan).toBe("free");
  });
});
