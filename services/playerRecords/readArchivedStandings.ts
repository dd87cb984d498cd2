import { getSessionStandings, type SessionStandings } from "@/engine/stats/playerRecords";
import { readSession } from "@/slices/archiveThunks";
import type { AppThunk } from "@/store";
import type { ArchivedSession } from "@/types/workspace";

export interface ArchivedStandings {
  sessions: SessionStandings[];
  /** Sessions that could not be read. They are tried again on the next call. */
  failedCount: number;
}

interface ReadOptions {
  /** After an abort, no further session is read and the result is partial. */
  signal: AbortSignal;
  onProgress: (readCount: number) => void;
}

// Archiving a session again replaces its entry, so an edited session is never served from here.
const standingsCache = new WeakMap<ArchivedSession, SessionStandings>();

/** Reads one session at a time, so that taps are handled in between and memory use stays flat. */
export function readArchivedStandings(
  entries: ArchivedSession[],
  { signal, onProgress }: ReadOptions,
): AppThunk<Promise<ArchivedStandings>> {
  return async (dispatch) => {
    let failedCount = 0;
    for (const [index, entry] of entries.entries()) {
      if (signal.aborted) break;
      if (standingsCache.has(entry)) continue;
      try {
        const state = await dispatch(readSession(entry.summary.id));
        standingsCache.set(entry, getSessionStandings(state));
      } catch {
        failedCount += 1;
      }
      onProgress(index + 1);
    }
    return { sessions: entries.flatMap((entry) => standingsCache.get(entry) ?? []), failedCount };
  };
}
