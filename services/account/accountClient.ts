import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
  type UserCredential,
} from "firebase/auth";
import { doc, onSnapshot } from "firebase/firestore";

import type { FirebaseClient } from "@/lib/firebase/types";
import type { AccountUser } from "@/slices/accountSlice";
import type { Entitlement } from "@/types/cloud";
import { MINUTE_MS } from "@/utils/time";

import { isCredentialError } from "./accountErrors";
import type { Credentials } from "./credentials";

/** Deleting years of sessions takes longer than the default timeout allows. */
const DELETION_TIMEOUT_MS = 2 * MINUTE_MS;

function toAccountUser({ user }: UserCredential): AccountUser {
  return { uid: user.uid, email: user.email ?? "" };
}

/** The account operations that need the Firebase SDK. Get it through `loadAccountClient`. */
export function createAccountClient({ auth, firestore, callFunction }: FirebaseClient) {
  return {
    async signIn({ email, password }: Credentials) {
      return toAccountUser(await signInWithEmailAndPassword(auth, email, password));
    },

    async signUp({ email, password }: Credentials) {
      return toAccountUser(await createUserWithEmailAndPassword(auth, email, password));
    },

    signOut: () => signOut(auth),

    /** Also resolves for an unknown `email`, so the form never reveals who has an account. */
    async sendPasswordReset(email: string) {
      try {
        await sendPasswordResetEmail(auth, email);
      } catch (error) {
        if (!isCredentialError(error)) throw error;
      }
    },

    async deleteAccount({ email, password }: Credentials) {
      // The server requires a recent sign-in. Unlike reauthentication, this works after an expiry.
      await signInWithEmailAndPassword(auth, email, password);
      await callFunction("deleteAccount", null, { timeoutMs: DELETION_TIMEOUT_MS });
    },

    subscribeToUid(listener: (uid: string | null) => void) {
      return onAuthStateChanged(auth, (user) => listener(user?.uid ?? null));
    },

    subscribeToEntitlement(
      uid: string,
      onChange: (stored: Partial<Entitlement> | undefined) => void,
      onError: (error: Error) => void,
    ) {
      return onSnapshot(
        doc(firestore, "entitlements", uid),
        { includeMetadataChanges: true },
        (snapshot) => {
          // Offline, the cache reports the document as missing, which would read as the free plan.
          if (!snapshot.metadata.fromCache) onChange(snapshot.data());
        },
        onError,
      );
    },
  };
}
