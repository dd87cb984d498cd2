import { createURL } from "expo-linking";
import trimEnd from "lodash/trimEnd";

/** Returns the web address of a live link, or the app's own link if `linkBaseUrl` is null. */
export function getLinkUrl(linkBaseUrl: string | null, shareCode: string): string {
  const path = `live/${shareCode}`;
  return linkBaseUrl ? `${trimEnd(linkBaseUrl, "/")}/${path}` : createURL(path);
}
