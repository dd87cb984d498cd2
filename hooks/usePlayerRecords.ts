import uniqBy from "lodash/uniqBy";
import { useEffect, useMemo, useState } from "react";

import { getPlayerRecords, getSessionStandings } from "@/engine/stats/playerRecords";
import {
  readArchivedStandings,
  type ArchivedStandings,
} from "@/services/playerRecords/readArchivedStandings";
import { selectSavedPlayers, selectWorkspace } from "@/slices/workspaceSelectors";

import { useAppDispatch, useAppSelector } from "./useStore";

/** `records` is null until the archive has been read, while `progress` goes from 0 to 1. */
export function usePlayerRecords() {
  const dispatch = useAppDispatch();
  const players = useAppSelector(selectSavedPlayers);
  const loadedSessions = useAppSelector((state) => selectWorkspace(state).sessions);
  const archiveIndex = useAppSelector((state) => selectWorkspace(state).archived);
  const [archived, setArchived] = useState<ArchivedStandings | null>(null);
  const [progress, setProgress] = useState(0);
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    const entries = Object.values(archiveIndex);
    const onProgress = (readCount: number) => setProgress(readCount / entries.length);
    dispatch(readArchivedStandings(entries, { signal, onProgress })).then((result) => {
      if (!signal.aborted) setArchived(result);
    });
    return () => controller.abort();
  }, [dispatch, archiveIndex, attempt]);

  const records = useMemo(() => {
    if (!archived) return null;
    // A session that is in the store is newer than its archived copy, so it comes first.
    const sessions = [
      ...Object.values(loadedSessions).map(getSessionStandings),
      ...archived.sessions,
    ];
    return getPlayerRecords(
      players,
      uniqBy(sessions, ({ session }) => session.id),
    );
  }, [players, loadedSessions, archived]);

  return {
    records,
    progress,
    failedCount: archived?.failedCount ?? 0,
    retryRead: () => setAttempt(attempt + 1),
  };
}
