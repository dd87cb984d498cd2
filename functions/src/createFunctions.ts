import { onDocumentUpdated } from "firebase-functions/firestore";
import { setGlobalOptions, type GlobalOptions } from "firebase-functions/options";
import { runWith } from "firebase-functions/v1";
import { deleteAccount, deleteAccountData } from "./account/deleteAccount";
import { isSpectatorUid } from "./account/users";
import { checkEntitlement } from "./billing/checkEntitlement";
import type { PurchaseVerifier } from "./billing/PurchaseVerifier";
import type { StoredSession } from "./collections";
import { sendFeedback } from "./feedback/sendFeedback";
import { joinSession } from "./links/joinSession";
import { shareSession } from "./links/shareSession";
import { stopSharing } from "./links/stopSharing";
import type { PushSenders } from "./push/PushSender";
import { sendOnDeckAlerts } from "./push/sendOnDeckAlerts";
import { setWatch } from "./push/setWatch";
import { defineCallable } from "./requests/defineCallable";

/** Bounds both the bill and the rate at which share codes can be guessed. */
const MAX_INSTANCES = 10;
const DELETION_TIMEOUT_SECONDS = 540;

interface FunctionServices {
  /** With null, every purchase proof is refused. */
  purchaseVerifier: PurchaseVerifier | null;
  pushSenders: PushSenders;
  /** The secrets that `pushSenders` read. */
  pushSecrets: GlobalOptions["secrets"];
}

/** Defines every Cloud Function. Each key of the result is a deployed function's name. */
export function createFunctions({ purchaseVerifier, pushSenders, pushSecrets }: FunctionServices) {
  setGlobalOptions({ maxInstances: MAX_INSTANCES });

  return {
    checkEntitlement: defineCallable("checkEntitlement", (request, caller) =>
      checkEntitlement(request, caller, purchaseVerifier),
    ),
    deleteAccount: defineCallable("deleteAccount", deleteAccount, {
      timeoutSeconds: DELETION_TIMEOUT_SECONDS,
    }),
    sendFeedback: defineCallable("sendFeedback", sendFeedback),
    shareSession: defineCallable("shareSession", shareSession),
    stopSharing: defineCallable("stopSharing", stopSharing),
    joinSession: defineCallable("joinSession", joinSession),
    setWatch: defineCallable("setWatch", setWatch),

    sendOnDeckAlerts: onDocumentUpdated(
      { document: "sessions/{sessionId}", retry: true, secrets: pushSecrets },
      async ({ data, params, time }) => {
        if (!data) return;
        const change = {
          sessionId: params.sessionId,
          before: data.before.data() as StoredSession,
          after: data.after.data() as StoredSession,
          changedAt: Date.parse(time),
        };
        await sendOnDeckAlerts(change, pushSenders);
      },
    ),

    // Covers deletion from the Firebase console, and writes that raced with `deleteAccount`.
    cleanUpDeletedUser: runWith({
      failurePolicy: true,
      maxInstances: MAX_INSTANCES,
      timeoutSeconds: DELETION_TIMEOUT_SECONDS,
    })
      .auth.user()
      .onDelete(async ({ uid }) => {
        if (!isSpectatorUid(uid)) await deleteAccountData(uid);
      }),
  };
}
