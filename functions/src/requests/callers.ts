import { HttpsError, type CallableRequest } from "firebase-functions/https";
import * as v from "valibot";
import { doesUserExist } from "../account/users";

/** Who sent a callable request, and from where. */
export type Caller = Pick<CallableRequest, "auth" | "rawRequest">;

const spectatorClaimsSchema = v.object({
  sessionId: v.string(),
  linkId: v.string(),
  expiresAt: v.number(),
  isOwnerPro: v.boolean(),
});

export type SpectatorClaims = v.InferOutput<typeof spectatorClaimsSchema>;

export function getSpectatorClaims({ auth }: Caller): SpectatorClaims | null {
  const result = v.safeParse(spectatorClaimsSchema, auth?.token);
  return result.success ? result.output : null;
}

/** The uid in an organizer's token, which stays valid for up to an hour after account deletion. */
export function getOrganizerId(caller: Caller): string | null {
  return caller.auth && !getSpectatorClaims(caller) ? caller.auth.uid : null;
}

/** Returns the caller's uid if it is that of an organizer whose account still exists. */
export async function findExistingOrganizer(caller: Caller): Promise<string | null> {
  const uid = getOrganizerId(caller);
  return uid !== null && (await doesUserExist(uid)) ? uid : null;
}

export async function requireOrganizer(caller: Caller): Promise<string> {
  const uid = await findExistingOrganizer(caller);
  if (uid === null) throw new HttpsError("unauthenticated", "An organizer account is required.");
  return uid;
}

/** Identifies the caller's network: an IPv4 address, or the /64 prefix of an IPv6 address. */
export function getCallerNetwork({ rawRequest }: Caller): string {
  // Google's front end appends the real address. Earlier entries are whatever the client sent.
  const address = rawRequest.get("x-forwarded-for")?.split(",").at(-1)?.trim() ?? "";
  return address.replace(/::.*/, "").split(":", 4).join(":");
}
