import * as v from "valibot";

export const MIN_PASSWORD_LENGTH = 8;

export const emailSchema = v.object({
  email: v.pipe(
    v.string(),
    v.trim(),
    v.nonEmpty("Enter your e-mail address"),
    v.rfcEmail("Enter a valid e-mail address"),
  ),
});

export const passwordSchema = v.object({
  password: v.pipe(v.string(), v.nonEmpty("Enter your password")),
});

export const signInSchema = v.object({ ...emailSchema.entries, ...passwordSchema.entries });

export const signUpSchema = v.object({
  ...emailSchema.entries,
  password: v.pipe(
    v.string(),
    v.minLength(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters`),
  ),
});

export type Credentials = v.InferOutput<typeof signInSchema>;
