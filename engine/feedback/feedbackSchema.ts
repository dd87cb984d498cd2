import * as v from "valibot";

export const MAX_FEEDBACK_LENGTH = 2000;
const MAX_EMAIL_LENGTH = 254;
const INVALID_EMAIL_MESSAGE = "Enter a valid e-mail address, or leave it empty";

/** The rules for a feedback message, shared by the Help form and the server. */
export const feedbackSchema = v.object({
  message: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty("Write a message"),
    v.maxLength(MAX_FEEDBACK_LENGTH, `Use at most ${MAX_FEEDBACK_LENGTH} characters`),
  ),
  email: v.nullable(
    v.pipe(
      v.string(),
      v.trim(),
      v.maxLength(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE),
      v.rfcEmail(INVALID_EMAIL_MESSAGE),
    ),
  ),
});
