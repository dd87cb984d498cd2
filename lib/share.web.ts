import { setStringAsync } from "expo-clipboard";

import type { ShareContent, ShareOutcome } from "./share.types";

// AbortError: the user closed the sheet. InvalidStateError: an earlier tap already opened it.
const DISMISSAL_ERROR_NAMES = ["AbortError", "InvalidStateError"];

/** Opens the browser's share sheet with `message`, or copies it where the browser has none. */
export async function shareText({ title, message }: ShareContent): Promise<ShareOutcome> {
  if (!navigator.share) {
    const isCopied = await setStringAsync(message);
    if (!isCopied) throw new Error("The browser refused to write message to the clipboard");
    return "copied";
  }
  try {
    await navigator.share({ title, text: message });
    return "shared";
  } catch (error) {
    if (error instanceof DOMException && DISMISSAL_ERROR_NAMES.includes(error.name)) {
      return "dismissed";
    }
    throw error;
  }
}
