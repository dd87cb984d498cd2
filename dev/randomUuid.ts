function createRandomHex(length: number): string {
  const bytes = crypto.getRandomValues(new Uint8Array(length));
  return Array.from(bytes, (byte) => (byte % 16).toString(16)).join("");
}

/** Browsers define `crypto.randomUUID` only on HTTPS and localhost, and `--lan` serves neither. */
export function polyfillRandomUuid(): void {
  crypto.randomUUID ??= () =>
    [8, 4, 4, 4, 12].map(createRandomHex).join("-") as ReturnType<Crypto["randomUUID"]>;
}
