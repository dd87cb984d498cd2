import { assertFeatureAllowed, FREE_PLAYER_LIMIT } from "@/engine/plan/limits";
import { getPlayerIds, hasOpenSeats } from "@/engine/records/match";
import { createRecord, putRecords, updateRecord } from "@/engine/records/writeRecord";
import { planRotation } from "@/engine/rotation/planRotation";
import { getGamesCredit } from "@/engine/rotation/priority";
import { RuleError } from "@/engine/RuleError";
import type {
  Attendance,
  AttendanceStatus,
  PlayerId,
  SessionPlayer,
  Timestamp,
} from "@/types/records";
import type { EngineContext, SessionState } from "@/types/session";
import { getPresentCount } from "../attendance";
import { discardMatches } from "../placement";
import { getAvailableIds, getPlayerIdsOnCourt } from "../queue";
import { discardRotationCards, getRotationCards } from "../rotationCards";
import type { CommandHandler } from "./handler.types";
import { requireSessionPlayer } from "./lookups";

const MAX_EARLIER_JOIN_TIMES = 20;

function getJoinTimes({ earlierJoinTimes, joinedAt }: Attendance): Timestamp[] {
  return [...earlierJoinTimes, joinedAt].slice(-MAX_EARLIER_JOIN_TIMES);
}

function createSessionPlayer(
  playerId: PlayerId,
  attendance: Attendance,
  context: EngineContext,
): SessionPlayer {
  const player = context.players[playerId];
  if (!player) throw new RuleError("notFound", "That player is no longer saved.");
  return createRecord(playerId, { name: player.name, attendance }, context.stamp);
}

function writeAttendance(
  state: SessionState,
  playerIds: PlayerId[],
  status: AttendanceStatus,
  context: EngineContext,
): SessionState {
  const { now, stamp } = context;
  const playingIds = getPlayerIdsOnCourt(state);
  const players = playerIds.map((playerId, joinIndex) => {
    const player = state.sessionPlayers[playerId];
    const isJoiningQueue =
      status === "checkedIn" && player?.attendance.status !== status && !playingIds.has(playerId);
    if (player && !isJoiningQueue) {
      return updateRecord(player, { attendance: { ...player.attendance, status } }, stamp);
    }
    const attendance = {
      status,
      joinedAt: now,
      joinStamp: stamp,
      joinIndex,
      gamesCredit: isJoiningQueue ? getGamesCredit(state, playerId) : 0,
      earlierJoinTimes: player ? getJoinTimes(player.attendance) : [],
    };
    return player
      ? updateRecord(player, { attendance }, stamp)
      : createSessionPlayer(playerId, attendance, context);
  });
  return { ...state, sessionPlayers: putRecords(state.sessionPlayers, players) };
}

/** A fallback "Up first" is given up only if a card that meets the mode can now replace it. */
function discardImprovableFallback(state: SessionState, context: EngineContext): SessionState {
  const selection = getRotationCards(state)[0]?.selection;
  if (!selection?.fallback) return state;
  const { upFirst } = planRotation(
    state,
    { availableIds: getAvailableIds(state), openCourtCount: 0, upFirst: null, upNext: null },
    context,
  );
  const isImproved = upFirst && !hasOpenSeats(upFirst) && upFirst.selection.fallback === null;
  return isImproved ? discardRotationCards(state, context.stamp) : state;
}

export const setAttendance: CommandHandler<"setAttendance"> = (state, input, context) => {
  const nextState = writeAttendance(state, input.playerIds, input.status, context);
  // A roster that is over the limit after expiry may stay as it is, but may not grow.
  if (getPresentCount(nextState) > Math.max(FREE_PLAYER_LIMIT, getPresentCount(state))) {
    assertFeatureAllowed(context.plan, "extraPlayers");
  }
  return input.status === "checkedIn" ? discardImprovableFallback(nextState, context) : nextState;
};

export const refreshPlayer: CommandHandler<"refreshPlayer"> = (state, input, context) => {
  const player = requireSessionPlayer(state, input.playerId);
  const name = context.players[player.id]?.name ?? player.name;
  const renamedPlayer = updateRecord(player, { name }, context.stamp);
  const nextState = { ...state, sessionPlayers: putRecords(state.sessionPlayers, [renamedPlayer]) };
  if (!input.shouldRebuildCards) return nextState;
  const cards = getRotationCards(state).filter((card) => getPlayerIds(card).includes(player.id));
  return discardImprovableFallback(discardMatches(nextState, cards, context.stamp), context);
};
