import { getErrorCode } from "@/lib/firebase/errors";
import { describeRequestError } from "@/services/requestErrors";

// Which of these a project returns depends on its enumeration protection, so they read the same.
const CREDENTIAL_ERROR_CODES = ["invalid-credential", "wrong-password", "user-not-found"];

const REFUSAL_MESSAGES: Record<string, string> = {
  "email-already-in-use": "That e-mail address already has an account. Sign in instead.",
  "invalid-email": "Enter a valid e-mail address.",
  "weak-password": "Choose a stronger password.",
  "password-does-not-meet-requirements": "Choose a stronger password.",
  "too-many-requests": "Too many attempts. Wait a few minutes, then try again.",
  "user-disabled": "This account has been disabled. Contact us through Help.",
};

export function isCredentialError(error: unknown): boolean {
  return CREDENTIAL_ERROR_CODES.includes(getErrorCode(error));
}

export function describeAccountError(error: unknown): string {
  if (isCredentialError(error)) return "The e-mail address or password is wrong.";
  return describeRequestError(error, REFUSAL_MESSAGES);
}
