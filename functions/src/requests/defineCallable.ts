import { HttpsError, onCall, type CallableOptions } from "firebase-functions/https";
import * as v from "valibot";
import { feedbackSchema } from "@/engine/feedback/feedbackSchema";
import { SHARE_CODE_PATTERN } from "@/engine/link/shareCode";
import type { Callables } from "@/types/cloud";
import type { Caller } from "./callers";

export type RequestOf<Name extends keyof Callables> = Callables[Name]["request"];
export type ResponseOf<Name extends keyof Callables> = Callables[Name]["response"];

/** Apple's signed transactions are about 6,000 characters long. */
const MAX_PROOF_LENGTH = 20_000;
const MAX_VERSION_LENGTH = 40;

// Ids become Firestore path segments and APNs tokens become URL path segments, so neither may
// contain a slash.
const idSchema = v.pipe(v.string(), v.regex(/^(?!__)[\w:-]{1,128}$/));
const pushTokenSchema = v.pipe(v.string(), v.regex(/^[\w:-]{1,4096}$/));
const shareCodeSchema = v.pipe(v.string(), v.toUpperCase(), v.regex(SHARE_CODE_PATTERN));

const requestSchemas: { [Name in keyof Callables]: v.GenericSchema<unknown, RequestOf<Name>> } = {
  checkEntitlement: v.object({
    proof: v.nullable(v.pipe(v.string(), v.maxLength(MAX_PROOF_LENGTH))),
  }),
  deleteAccount: v.null(),
  sendFeedback: v.object({
    ...feedbackSchema.entries,
    id: idSchema,
    appVersion: v.pipe(v.string(), v.maxLength(MAX_VERSION_LENGTH)),
  }),
  shareSession: v.object({ sessionId: idSchema, shareCode: shareCodeSchema }),
  stopSharing: v.object({ sessionId: idSchema }),
  joinSession: v.object({ shareCode: shareCodeSchema }),
  setWatch: v.object({
    playerId: v.nullable(idSchema),
    pushToken: pushTokenSchema,
    platform: v.picklist(["ios", "android"]),
  }),
};

/** Defines a callable function whose handler receives only requests that match `Callables`. */
export function defineCallable<Name extends keyof Callables>(
  name: Name,
  handleRequest: (request: RequestOf<Name>, caller: Caller) => Promise<ResponseOf<Name>>,
  options: CallableOptions = {},
) {
  return onCall(options, (request) => {
    const result = v.safeParse(requestSchemas[name], request.data);
    if (!result.success) {
      const fieldPath = v.getDotPath(result.issues[0]) ?? "data";
      throw new HttpsError("invalid-argument", `Invalid "${fieldPath}" in ${name} request.`);
    }
    return handleRequest(result.output, request);
  });
}
