import { useEffect, useState } from "react";
import { openSession } from "@/slices/archiveThunks";
import { sessionClosed } from "@/slices/storageSlice";
import {
  selectHiddenSessionIds,
  selectOwnerKey,
  selectWorkspace,
} from "@/slices/workspaceSelectors";
import type { SessionId } from "@/types/records";
import { useAppDispatch, useAppSelector } from "./useStore";

type SessionLoadStatus = "loaded" | "loading" | "failed" | "missing" | "hidden";

/** Keeps the session in the store while the component is mounted. */
export function useLoadedSession(sessionId: SessionId) {
  const dispatch = useAppDispatch();
  const ownerKey = useAppSelector(selectOwnerKey);
  const [attempt, setAttempt] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState<number | null>(null);

  useEffect(() => {
    dispatch(openSession(ownerKey, sessionId)).catch(() => setFailedAttempt(attempt));
    return () => {
      dispatch(sessionClosed(sessionId));
    };
  }, [dispatch, ownerKey, sessionId, attempt]);

  const status = useAppSelector((state): SessionLoadStatus => {
    if (selectHiddenSessionIds(state).has(sessionId)) return "hidden";
    const { sessions, archived } = selectWorkspace(state);
    if (Object.hasOwn(sessions, sessionId)) return "loaded";
    if (!Object.hasOwn(archived, sessionId)) return "missing";
    return failedAttempt === attempt ? "failed" : "loading";
  });

  return { status, retryLoad: () => setAttempt(attempt + 1) };
}
