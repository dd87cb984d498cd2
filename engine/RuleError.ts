import type { PaidFeature } from "@/types/session";

type RuleErrorCode = "invalidInput" | "notAllowed" | "notFound" | "paidFeature";

/** A refused action. `message` is written for the organizer and can be shown as it is. */
export class RuleError extends Error {
  readonly code: RuleErrorCode;
  readonly paidFeature: PaidFeature | null;

  constructor(code: RuleErrorCode, message: string, paidFeature: PaidFeature | null = null) {
    super(message);
    this.name = "RuleError";
    this.code = code;
    this.paidFeature = paidFeature;
  }
}
