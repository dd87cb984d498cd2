import { useEffect, useEffectEvent, useState } from "react";

import { useSessionId } from "@/context/SessionContext";
import type { FirebaseConnection } from "@/lib/firebase/types";
import { subscribeToResume } from "@/lib/network";
import { selectReplacedSessions, shareLink, stopLink } from "@/services/liveLink/linkThunks";

import { describeRequestError } from "@/services/requestErrors";
import { usePendingAction } from "./usePendingAction";
import { useSessionLink } from "./useSessionLink";
import { useAppDispatch, useAppSelector } from "./useStore";

const LINK_ACTIONS = { share: shareLink, stop: stopLink };

type LinkAction = keyof typeof LINK_ACTIONS;

const REFUSAL_MESSAGES = { "resource-exhausted": "Too many tries. Wait a few minutes." };

/** Shares the enclosing session on mount, unless that would stop another active session's link. */
export function useLinkSharing(firebase: FirebaseConnection) {
  const dispatch = useAppDispatch();
  const sessionId = useSessionId();
  const link = useSessionLink();
  const replacedSession = useAppSelector((state) =>
    selectReplacedSessions(state, sessionId, Date.now()).find(({ endedAt }) => endedAt === null),
  );
  const { pendingAction, runAction } = usePendingAction<LinkAction>();
  const [failure, setFailure] = useState<{ action: LinkAction; message: string } | null>(null);

  const runLinkAction = (action: LinkAction) =>
    runAction(action, async () => {
      setFailure(null);
      try {
        await dispatch(LINK_ACTIONS[action](firebase, sessionId));
      } catch (error) {
        setFailure({ action, message: describeRequestError(error, REFUSAL_MESSAGES) });
      }
    });

  const handleMount = useEffectEvent(() => {
    if (!link && !replacedSession) void runLinkAction("share");
  });
  const handleResume = useEffectEvent(() => {
    if (failure?.action === "share") void runLinkAction("share");
  });
  useEffect(() => {
    handleMount();
    return subscribeToResume(handleResume);
  }, []);

  return { link, replacedSession, pendingAction, failure, runLinkAction };
}
