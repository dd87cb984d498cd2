import { parseInput } from "@/engine/parseInput";
import { assertFeatureAllowed } from "@/engine/plan/limits";
import { updateRecord } from "@/engine/records/writeRecord";
import type { RecordFields, Session, Stamp } from "@/types/records";
import type { SessionState } from "@/types/session";
import { discardRotationCards } from "../rotationCards";
import { settingsSchema } from "../settings";
import type { CommandHandler } from "./handler.types";

export function updateSessionRecord(
  state: SessionState,
  changes: Partial<RecordFields<Session>>,
  stamp: Stamp,
): SessionState {
  const session = updateRecord(state.session, changes, stamp);
  return session === state.session ? state : { ...state, session };
}

export const updateSettings: CommandHandler<"updateSettings"> = (state, input, context) => {
  const settings = parseInput(settingsSchema, { ...state.session, ...input.settings });
  if (settings.matchMinutes !== null && settings.matchMinutes !== state.session.matchMinutes) {
    assertFeatureAllowed(context.plan, "timedMatches");
  }
  const nextState = updateSessionRecord(state, settings, context.stamp);
  const isModeChanged = settings.mode !== state.session.mode;
  return isModeChanged ? discardRotationCards(nextState, context.stamp) : nextState;
};

export const setShareCode: CommandHandler<"setShareCode"> = (state, { shareCode }, { stamp }) =>
  updateSessionRecord(state, { shareCode }, stamp);

export const startPlay: CommandHandler<"startPlay"> = (state, _input, { now, stamp }) =>
  updateSessionRecord(state, { playStartedAt: state.session.playStartedAt ?? now }, stamp);

export const setLastGames: CommandHandler<"setLastGames"> = (state, { isLastGames }, { stamp }) =>
  updateSessionRecord(state, { isLastGames }, stamp);

export const endSession: CommandHandler<"endSession"> = (state, _input, { now, stamp }) =>
  updateSessionRecord(state, { endedAt: state.session.endedAt ?? now }, stamp);
