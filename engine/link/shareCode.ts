export const SHARE_CODE_LENGTH = 8;

/** Crockford's Base32, which omits I, L, O and U. 32 divides 256, so encoding has no modulo bias. */
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";

export const SHARE_CODE_PATTERN = new RegExp(`^[${ALPHABET}]{${SHARE_CODE_LENGTH}}$`);

const LINK_PATTERN = /\/live\/([0-9a-z]+)/i;

/** Encodes one character per byte. `randomBytes` must hold `SHARE_CODE_LENGTH` random bytes. */
export function encodeShareCode(randomBytes: Uint8Array): string {
  return Array.from(randomBytes, (byte) => ALPHABET.charAt(byte % ALPHABET.length)).join("");
}

/**
 * Extracts a share code from a typed code or from text that contains a live link. Letter case,
 * separators and the look-alikes of 0 and 1 are normalized. Returns null if there is no valid code.
 */
export function parseShareCode(text: string): string | null {
  const shareCode = (LINK_PATTERN.exec(text)?.[1] ?? text)
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\s.\u200B-\u2015-]/g, "")
    .replace(/O/g, "0")
    .replace(/[IL]/g, "1");
  return SHARE_CODE_PATTERN.test(shareCode) ? shareCode : null;
}

/** Splits `shareCode` into two groups of four for display. */
export function formatShareCode(shareCode: string): string {
  const groupLength = SHARE_CODE_LENGTH / 2;
  return `${shareCode.slice(0, groupLength)} ${shareCode.slice(groupLength)}`;
}
