import { useState } from "react";

import type { FirebaseConnection } from "@/lib/firebase/types";
import { showToast } from "@/lib/toast";
import { describeAccountError } from "@/services/account/accountErrors";
import {
  emailSchema,
  signInSchema,
  signUpSchema,
  type Credentials,
} from "@/services/account/credentials";
import { loadAccountClient } from "@/services/account/loadAccountClient";
import { selectUser, signedIn } from "@/slices/accountSlice";

import { useFieldErrors } from "./useFieldErrors";
import { useGoBack } from "./useGoBack";
import { usePendingAction } from "./usePendingAction";
import { useAppDispatch, useAppSelector } from "./useStore";

export type SignInMode = "signIn" | "signUp";

const MODES = {
  signIn: { schema: signInSchema, failureTitle: "Couldn't sign in" },
  signUp: { schema: signUpSchema, failureTitle: "Couldn't create the account" },
};

export function useSignInForm(firebase: FirebaseConnection, mode: SignInMode) {
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  // Set when the organizer signs in again after the sign-in expired.
  const previousEmail = useAppSelector(selectUser)?.email;
  const [values, setValues] = useState<Credentials>({ email: previousEmail ?? "", password: "" });
  const { errors, validateFields, setFieldError } = useFieldErrors<keyof Credentials>();
  const { pendingAction, runAction } = usePendingAction<"submit" | "reset">();

  function changeField(name: keyof Credentials, text: string) {
    setValues((current) => ({ ...current, [name]: text }));
    setFieldError(name, undefined);
  }

  async function submitCredentials() {
    const credentials = validateFields(MODES[mode].schema, values);
    if (!credentials) return;
    try {
      const accountClient = await loadAccountClient(firebase);
      dispatch(signedIn(await accountClient[mode](credentials)));
      showToast("Signed in", { type: "success" });
      goBack();
    } catch (error) {
      showToast(MODES[mode].failureTitle, { type: "error", detail: describeAccountError(error) });
    }
  }

  async function sendPasswordReset() {
    const email = validateFields(emailSchema, values)?.email;
    if (!email) return;
    try {
      const accountClient = await loadAccountClient(firebase);
      await accountClient.sendPasswordReset(email);
      showToast("Check your inbox", {
        detail: `If ${email} has an account, a reset link is on its way.`,
      });
    } catch (error) {
      showToast("Couldn't send the reset link", {
        type: "error",
        detail: describeAccountError(error),
      });
    }
  }

  return {
    values,
    errors,
    pendingAction,
    changeField,
    submitForm: () => runAction("submit", submitCredentials),
    resetPassword: () => runAction("reset", sendPasswordReset),
  };
}
