import { useServices } from "@/context/ServicesContext";
import { isShared } from "@/engine/link/isShared";
import { getLinkUrl } from "@/services/liveLink/linkUrl";
import type { LiveLink } from "@/types/liveLink";

import { useClockSelector } from "./useClockSelector";
import { useSessionSelector } from "./useStore";

/** The enclosing session's live link, or null while it is not shared. */
export function useSessionLink(): LiveLink | null {
  const { linkBaseUrl } = useServices();
  const shareCode = useSessionSelector((state) => state.session.shareCode);
  const sharedUntil = useSessionSelector((state) => state.cloud.sharedUntil);
  const isLinkOpen = useClockSelector((now) => isShared({ sharedUntil }, now));

  return isLinkOpen ? { shareCode, url: getLinkUrl(linkBaseUrl, shareCode) } : null;
}
