import * as v from "valibot";

import { getErrorCode } from "@/lib/firebase/errors";
import type { LinkFailure } from "@/types/liveLink";

const closedLinkErrorSchema = v.object({
  details: v.object({ reason: v.picklist(["stopped", "lapsed"]) }),
});

/** Classifies a join or listener error. Returns null if a retry can succeed. */
export function getLinkFailure(error: unknown): LinkFailure | null {
  if (v.isValiError(error)) return "invalidData";
  if (v.is(closedLinkErrorSchema, error)) return error.details.reason;
  if (getErrorCode(error) === "not-found") return "unknown";
  if (getErrorCode(error) === "resource-exhausted") return "rateLimited";
  return null;
}
