import range from "lodash/range";
import { parseInput } from "@/engine/parseInput";
import { assertFeatureAllowed, FREE_COURT_LIMIT } from "@/engine/plan/limits";
import { createEmptySessionState } from "@/engine/records/session";
import { createRecord, putRecords } from "@/engine/records/writeRecord";
import type { SessionId, SessionSettings } from "@/types/records";
import type { EngineContext, SessionState } from "@/types/session";
import { createCourt } from "./courts";
import { courtCountSchema, settingsSchema, WIN_BY } from "./settings";

export interface SessionSetup {
  settings: SessionSettings;
  courtCount: number;
}

export function createSession(
  input: SessionSetup & { id: SessionId; shareCode: string },
  { now, stamp, plan }: EngineContext,
): SessionState {
  const settings = parseInput(settingsSchema, input.settings);
  const courtCount = parseInput(courtCountSchema, input.courtCount);
  if (courtCount > FREE_COURT_LIMIT) assertFeatureAllowed(plan, "extraCourts");
  if (settings.matchMinutes !== null) assertFeatureAllowed(plan, "timedMatches");

  const fields = {
    ...settings,
    winBy: WIN_BY,
    shareCode: input.shareCode,
    startedAt: now,
    playStartedAt: null,
    isLastGames: false,
    endedAt: null,
    bracket: null,
  };
  const courts = range(1, courtCount + 1).map((order) => createCourt(order, stamp));
  const session = createRecord(input.id, fields, stamp);
  return {
    ...createEmptySessionState({ session, sharedUntil: null }),
    courts: putRecords({}, courts),
  };
}
