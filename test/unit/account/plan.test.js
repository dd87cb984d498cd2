import { authUserReported, signedIn, signedOut } from "@/slices/accountSlice";
import {
  planClockTicked,
  selectIsPlanKnown,
  selectPlan,
  serverEntitlementReceived,
  storeEntitlementReceived,
} from "@/slices/planSlice";
import { rootReducer } from "@/slices/rootReducer";
import { ANA, BEN, createProEntitlement } from "@/test/support/account";
import { DAY_MS } from "@/utils/time";

const RENEWS_AT = 100 * DAY_MS;
const PRO = createProEntitlement(RENEWS_AT);

const grantToAna = (overrides) =>
  serverEntitlementReceived({ uid: ANA.uid, entitlement: { ...PRO, ...overrides } });
const tickAfterRenewal = (dayCount) => planClockTicked(RENEWS_AT + dayCount * DAY_MS);

function getPlanAfter(...actions) {
  const state = actions.reduce(rootReducer, rootReducer(undefined, { type: "init" }));
  return { plan: selectPlan(state), isKnown: selectIsPlanKnown(state) };
}

test("the plan is free and unknown before any answer", () => {
  expect(getPlanAfter()).toEqual({ plan: "free", isKnown: false });
});

test("the store's answer counts while signed out", () => {
  expect(getPlanAfter(storeEntitlementReceived(PRO))).toEqual({ plan: "pro", isKnown: true });
});

test("the store's answer does not count while signed in", () => {
  expect(getPlanAfter(storeEntitlementReceived(PRO), signedIn(ANA))).toEqual({
    plan: "free",
    isKnown: false,
  });
});

test.each([
  ["active", "pro"],
  ["grace", "pro"],
  ["expired", "free"],
])("the server's %s entitlement gives the %s plan", (status, plan) => {
  expect(getPlanAfter(signedIn(ANA), grantToAna({ status }))).toEqual({ plan, isKnown: true });
});

test("an account's plan ends at sign-out", () => {
  expect(getPlanAfter(signedIn(ANA), grantToAna(), signedOut()).plan).toBe("free");
});

test("one account never gets another's plan", () => {
  expect(getPlanAfter(signedIn(BEN), grantToAna())).toEqual({ plan: "free", isKnown: false });
});

test("an expired sign-in keeps the last known plan", () => {
  expect(getPlanAfter(signedIn(ANA), grantToAna(), authUserReported(null)).plan).toBe("pro");
});

describe("without a new answer", () => {
  test("the paid plan holds for three days past the renewal", () => {
    expect(getPlanAfter(signedIn(ANA), grantToAna(), tickAfterRenewal(3)).plan).toBe("pro");
  });

  test("the plan then becomes free and unknown", () => {
    expect(getPlanAfter(signedIn(ANA), grantToAna(), tickAfterRenewal(4))).toEqual({
      plan: "free",
      isKnown: false,
    });
  });

  test("the store's answer lapses in the same way", () => {
    expect(getPlanAfter(storeEntitlementReceived(PRO), tickAfterRenewal(4)).plan).toBe("free");
  });

  test("a longer grace period from the store is honoured", () => {
    const grace = grantToAna({ status: "grace", paidUntil: RENEWS_AT + 16 * DAY_MS });
    expect(getPlanAfter(signedIn(ANA), grace, tickAfterRenewal(15)).plan).toBe("pro");
  });
});
