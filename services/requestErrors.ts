import { getErrorCode, isRetryableError } from "@/lib/firebase/errors";

/** Returns the message to show. `refusalMessages` maps the expected error codes to theirs. */
export function describeRequestError(
  error: unknown,
  refusalMessages: Record<string, string>,
): string {
  if (isRetryableError(error)) return "Can't reach the server. Check your connection.";
  return refusalMessages[getErrorCode(error)] ?? "The server refused the request. Try again later.";
}
