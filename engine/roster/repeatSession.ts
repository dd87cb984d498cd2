import dayjs from "dayjs";
import clamp from "lodash/clamp";
import partition from "lodash/partition";
import sortBy from "lodash/sortBy";

import { getCourtLimit, getPlayerLimit, isFeatureAllowed } from "@/engine/plan/limits";
import { getPlayerMatches } from "@/engine/records/history";
import { isPresent } from "@/engine/session/attendance";
import { getVisibleCourts } from "@/engine/session/courts";
import type { SessionSetup } from "@/engine/session/createSession";
import { MAX_INITIAL_COURT_COUNT } from "@/engine/session/settings";
import type { PlayerId, Timestamp } from "@/types/records";
import type { EngineContext, SessionState } from "@/types/session";

interface RepeatPlan {
  setup: SessionSetup;
  checkedInIds: PlayerId[];
  absentIds: PlayerId[];
}

export function getDefaultSessionName(startedAt: Timestamp): string {
  return dayjs(startedAt).format("dddd, MMM D");
}

/** Copies a session's settings and players, reduced to what the current plan allows. */
export function planRepeat(
  previous: SessionState,
  { now, plan, players }: Omit<EngineContext, "stamp">,
): RepeatPlan {
  const { name, mode, targetScore, matchMinutes, startedAt } = previous.session;
  const settings = {
    name: name === getDefaultSessionName(startedAt) ? getDefaultSessionName(now) : name,
    mode,
    targetScore,
    matchMinutes: isFeatureAllowed(plan, "timedMatches") ? matchMinutes : null,
  };
  const maxCourtCount = Math.min(getCourtLimit(plan), MAX_INITIAL_COURT_COUNT);
  const courtCount = clamp(getVisibleCourts(previous.courts).length, 1, maxCourtCount);

  const countGames = (id: PlayerId) => getPlayerMatches(previous.pastMatches, id).length;
  const savedIds = Object.keys(previous.sessionPlayers).filter(
    (id) => players[id]?.deletedAt === null,
  );
  const [attendeeIds, noShowIds] = partition(
    // Whoever played least last time is first in the queue.
    sortBy(savedIds, countGames),
    (id) => isPresent(previous, id) || countGames(id) > 0,
  );
  const playerLimit = getPlayerLimit(plan);
  return {
    setup: { settings, courtCount },
    checkedInIds: attendeeIds.slice(0, playerLimit),
    absentIds: [...attendeeIds.slice(playerLimit), ...noShowIds],
  };
}
