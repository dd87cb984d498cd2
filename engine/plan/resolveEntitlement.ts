import type { Entitlement } from "@/types/cloud";
import type { Timestamp } from "@/types/records";

/** The entitlement in force at `now`. The security rules apply the same condition for `pro`. */
export function resolveEntitlement(
  stored: Partial<Entitlement> | undefined,
  now: Timestamp,
): Entitlement {
  const { plan, status, renewsAt = null, paidUntil = null } = stored ?? {};
  const times = { renewsAt, paidUntil, checkedAt: now };
  if (paidUntil === null) return { plan: "free", status: "active", ...times };
  if (plan !== "pro" || paidUntil <= now) return { plan: "free", status: "expired", ...times };
  return { plan: "pro", status: status === "grace" ? "grace" : "active", ...times };
}
