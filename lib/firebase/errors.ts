// Callable functions report a network failure as `internal`.
const RETRYABLE_CODES = new Set([
  "aborted",
  "cancelled",
  "deadline-exceeded",
  "internal",
  "network-request-failed",
  "unavailable",
  "unknown",
]);

/** Returns a Firebase error's code without its service prefix, or `unknown` for any other error. */
export function getErrorCode(error: unknown): string {
  const code = typeof error === "object" && error !== null && "code" in error ? error.code : null;
  return typeof code === "string" ? code.slice(code.indexOf("/") + 1) : "unknown";
}

/** True for a network failure, a timeout or a server fault; false when the request was refused. */
export function isRetryableError(error: unknown): boolean {
  return RETRYABLE_CODES.has(getErrorCode(error));
}
