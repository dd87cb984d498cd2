import { resolveEntitlement } from "@/engine/plan/resolveEntitlement";
import { collections, readDocument } from "../collections";

export async function isProAccount(uid: string): Promise<boolean> {
  const stored = await readDocument(collections.entitlements(), uid);
  return resolveEntitlement(stored, Date.now()).plan === "pro";
}
