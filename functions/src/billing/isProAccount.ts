import { resolveEntitlement } from "@/engine/plan/resolveEntitlement";
import { getEntitlementCollection, readDocument } from "../collections";

export async function isProAccount(uid: string): Promise<boolean> {
  const stored = await readDocument(getEntitlementCollection(), uid);
  return resolveEntitlement(stored, Date.now()).plan === "pro";
}
