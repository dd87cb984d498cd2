import compact from "lodash/compact";
import uniq from "lodash/uniq";
import { getChainId, getPlayerIds, isRotationCard } from "@/engine/records/match";
import { putMatches } from "@/engine/records/putMatches";
import { RuleError } from "@/engine/RuleError";
import type { Lineup, Match, PlayerId, Stamp } from "@/types/records";
import type { SessionState } from "@/types/session";
import { isCheckedIn } from "../attendance";
import { buildMatch } from "../buildMatch";
import { getActivePartners } from "../partnerLocks";
import { discardMatches } from "../placement";
import { getAvailableIds } from "../queue";
import { buildRotationMatch } from "../rotationCards";
import { createSwapObstacleFinder, getCurrentMatches, type SwapObstacle } from "../swapObstacles";
import { replaceBracketPlayer } from "./bracketCommands";
import type { CommandHandler } from "./handler.types";
import { requireLiveMatch, requireSessionPlayer } from "./lookups";
import { setAttendance } from "./rosterCommands";

/** Each follows the player's name. */
const OBSTACLE_MESSAGES: Record<SwapObstacle, string> = {
  notCheckedIn: "isn't checked in.",
  inBracket: "is in the bracket. Use a substitute instead.",
  reserved: "is waiting to finish another match.",
  locked: "is locked with a partner. Unlock them first.",
};

/** Teams never change, so the match is replaced by one with the same placement and live score. */
function replacePlayers(
  state: SessionState,
  match: Match,
  replacements: Record<PlayerId, PlayerId>,
  stamp: Stamp,
): SessionState {
  const getReplacement = (playerId: PlayerId) => replacements[playerId] ?? playerId;
  const lineup: Lineup = {
    teamA: match.teamA.map(getReplacement),
    teamB: match.teamB.map(getReplacement),
    selection: { reason: "manual", fallback: null, skippedIds: [], round: match.selection.round },
  };
  const { placement, liveScore, fixture } = match;
  const nextState = discardMatches(state, [match], stamp);
  const draft = { ...lineup, placement, liveScore, fixture, originalId: getChainId(match) };
  const replacement = isRotationCard(match)
    ? buildRotationMatch(nextState, lineup, placement, stamp)
    : buildMatch(nextState, draft, stamp);
  return putMatches(nextState, [replacement]);
}

function findCurrentMatch(state: SessionState, playerId: PlayerId): Match | undefined {
  return getCurrentMatches(state).find((match) => getPlayerIds(match).includes(playerId));
}

function assertUnlocked(state: SessionState, playerId: PlayerId): void {
  if (getActivePartners(state).has(playerId)) {
    const { name } = requireSessionPlayer(state, playerId);
    throw new RuleError("notAllowed", `${name} ${OBSTACLE_MESSAGES.locked}`);
  }
}

function assertSwappable(state: SessionState, playerId: PlayerId): void {
  const { name } = requireSessionPlayer(state, playerId);
  const obstacle = createSwapObstacleFinder(state)(playerId);
  if (obstacle) throw new RuleError("notAllowed", `${name} ${OBSTACLE_MESSAGES[obstacle]}`);
}

export const swapPlayers: CommandHandler<"swapPlayers"> = (state, { playerIds }, { stamp }) => {
  const [firstId, secondId] = playerIds;
  if (firstId === secondId) throw new RuleError("invalidInput", "Pick two different players.");
  for (const playerId of playerIds) assertSwappable(state, playerId);
  const matches = uniq(compact(playerIds.map((playerId) => findCurrentMatch(state, playerId))));
  if (matches.length === 0) {
    throw new RuleError("notAllowed", "One of the two must be on a card or a court.");
  }
  const replacements = { [firstId]: secondId, [secondId]: firstId };
  return matches.reduce(
    (nextState, match) => replacePlayers(nextState, match, replacements, stamp),
    state,
  );
};

export const substitutePlayer: CommandHandler<"substitutePlayer"> = (state, input, context) => {
  const { outgoingId, incomingId } = input;
  const match = requireLiveMatch(state, input.matchId);
  const playerIds = getPlayerIds(match);
  if (!playerIds.includes(outgoingId)) {
    throw new RuleError("notFound", "That player is no longer in this match.");
  }
  if (playerIds.includes(incomingId) || !getAvailableIds(state).includes(incomingId)) {
    const { name } = requireSessionPlayer(state, incomingId);
    throw new RuleError("notAllowed", `${name} isn't free to play.`);
  }
  // A game in progress may borrow half of a locked pair; a card that split one would be rebuilt.
  if (isRotationCard(match)) assertUnlocked(state, incomingId);

  let nextState = replacePlayers(state, match, { [outgoingId]: incomingId }, context.stamp);
  if (match.fixture) {
    nextState = replaceBracketPlayer(nextState, match.fixture, input, context.stamp);
  }
  if (!isCheckedIn(state, outgoingId)) return nextState;
  return setAttendance(nextState, { playerIds: [outgoingId], status: "onBreak" }, context);
};
