import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { Entitlement } from "@/types/cloud";
import type { Timestamp } from "@/types/records";
import type { Plan } from "@/types/session";

import { DAY_MS } from "@/utils/time";
import { accountDeleted, type AccountState } from "./accountSlice";

const OFFLINE_GRACE_MS = 3 * DAY_MS;

interface PlanState {
  /** The app store's last answer. It counts only while signed out. */
  storeEntitlement: Entitlement | null;
  /** The server's last answer. It counts only while `uid` is signed in. */
  server: { uid: string; entitlement: Entitlement } | null;
}

interface PlanRootState {
  account: AccountState;
  plan: PlanState;
}

const initialState: PlanState = { storeEntitlement: null, server: null };

export function isPaid(
  entitlement: Entitlement | null,
): entitlement is Entitlement & { plan: "pro" } {
  return entitlement?.plan === "pro" && entitlement.status !== "expired";
}

/** A device that cannot confirm a renewal keeps the paid plan for `OFFLINE_GRACE_MS` past it. */
function isStale(entitlement: Entitlement | null, now: Timestamp): boolean {
  if (!isPaid(entitlement)) return false;
  const { paidUntil, renewsAt } = entitlement;
  if (paidUntil === null) return false;
  return now > paidUntil && (renewsAt === null || now > renewsAt + OFFLINE_GRACE_MS);
}

export const planSlice = createSlice({
  name: "plan",
  initialState,
  reducers: {
    storeEntitlementReceived(state, action: PayloadAction<Entitlement>) {
      state.storeEntitlement = action.payload;
    },
    serverEntitlementReceived(
      state,
      action: PayloadAction<{ uid: string; entitlement: Entitlement }>,
    ) {
      state.server = action.payload;
    },
    /** A stale answer is dropped, so the plan becomes free but unknown and nothing is pruned. */
    planClockTicked(state, { payload: now }: PayloadAction<Timestamp>) {
      if (isStale(state.storeEntitlement, now)) state.storeEntitlement = null;
      if (state.server && isStale(state.server.entitlement, now)) state.server = null;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(accountDeleted, (state) => {
      state.server = null;
    }),
});

export const { storeEntitlementReceived, serverEntitlementReceived, planClockTicked } =
  planSlice.actions;

export function selectEntitlement({ account, plan }: PlanRootState): Entitlement | null {
  if (!account.user) return plan.storeEntitlement;
  return plan.server?.uid === account.user.uid ? plan.server.entitlement : null;
}

export function selectPlan(state: PlanRootState): Plan {
  return isPaid(selectEntitlement(state)) ? "pro" : "free";
}

export function selectIsPlanKnown(state: PlanRootState): boolean {
  return selectEntitlement(state) !== null;
}
