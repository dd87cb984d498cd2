import { Share } from "react-native";

import type { ShareContent, ShareOutcome } from "./share.types";

/** Opens the system share sheet with `message`. */
export async function shareText({ title, message }: ShareContent): Promise<ShareOutcome> {
  const { action } = await Share.share({ title, message }, { dialogTitle: title, subject: title });
  return action === Share.dismissedAction ? "dismissed" : "shared";
}
