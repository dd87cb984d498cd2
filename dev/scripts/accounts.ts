import { randomUUID } from "node:crypto";
import dayjs from "dayjs";
import { doesUserExist } from "@/functions/src/account/users";
import type { EntitlementDocument } from "@/types/cloud";
import { getEmulatorAdmin } from "./emulatorAdmin";

const PASSWORD = "pickleball";

export interface TestAccount {
  uid: string;
  email: string;
  password: string;
}

/** Writes an entitlement as the server does: paid for another year, or expired since yesterday. */
export async function setAccountPlan(uid: string, plan: "pro" | "expired"): Promise<void> {
  const isPro = plan === "pro";
  const paidUntil = (isPro ? dayjs().add(1, "year") : dayjs().subtract(1, "day")).valueOf();
  const entitlement: EntitlementDocument = {
    ownerId: uid,
    plan: isPro ? "pro" : "free",
    status: isPro ? "active" : "expired",
    renewsAt: paidUntil,
    paidUntil,
    checkedAt: Date.now(),
  };
  await getEmulatorAdmin().firestore.doc(`entitlements/${uid}`).set(entitlement);
}

/** Creates an organizer in the emulators, unless one with `uid` exists. */
export async function createAccount(
  plan: "free" | "pro" | "expired",
  uid: string = randomUUID(),
): Promise<TestAccount> {
  const { auth } = getEmulatorAdmin();
  const account = { uid, email: `${uid}@fairfour.test`, password: PASSWORD };
  if (!(await doesUserExist(uid))) await auth.createUser(account);
  if (plan !== "free") await setAccountPlan(uid, plan);
  return account;
}
