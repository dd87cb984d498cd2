import dayjs from "dayjs";

import { memoizeByIdentity } from "@/engine/memoizeByIdentity";
import { getNameKey } from "@/engine/roster/nameKey";
import { MODE_LABELS } from "@/engine/rotation/modeLabels";
import type { SessionSummary } from "@/types/session";

const getSearchText = memoizeByIdentity(({ name, mode, startedAt }: SessionSummary) =>
  getNameKey(`${name} ${MODE_LABELS[mode].label} ${dayjs(startedAt).format("dddd MMMM D YYYY")}`),
);

/** Each word of `query` must begin a word of the session's name, mode or date. */
export function searchSessions(sessions: SessionSummary[], query: string): SessionSummary[] {
  if (query.trim() === "") return sessions;
  const words = getNameKey(query).split(" ");
  return sessions.filter((session) =>
    words.every((word) => ` ${getSearchText(session)}`.includes(` ${word}`)),
  );
}
