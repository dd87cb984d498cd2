import compact from "lodash/compact";
import uniq from "lodash/uniq";
import { getBracketPlayerIds } from "@/engine/bracket/progress";
import { getChainId, getPlayerIds, isRotationCard } from "@/engine/records/match";
import { putMatches } from "@/engine/records/putMatches";
import { RuleError } from "@/engine/RuleError";
import type { Lineup, Match, PlayerId, Stamp } from "@/types/records";
import type { SessionState } from "@/types/session";
import { isCheckedIn } from "../attendance";
import { buildMatch } from "../buildMatch";
import { getActivePartners } from "../partnerLocks";
import { discardMatches } from "../placement";
import { getAvailableIds, getMatchesOnCourt, getUnblockedMatches } from "../queue";
import { buildRotationMatch } from "../rotationCards";
import { replaceBracketPlayer } from "./bracketCommands";
import type { CommandHandler } from "./handler.types";
import { requireLiveMatch, requireSessionPlayer } from "./lookups";
import { setAttendance } from "./rosterCommands";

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

/** The match that the player is playing, or else the card on which they wait for a court. */
function findCurrentMatch(state: SessionState, playerId: PlayerId): Match | undefined {
  return [...getMatchesOnCourt(state), ...getUnblockedMatches(state)].find((match) =>
    getPlayerIds(match).includes(playerId),
  );
}

function assertUnlocked(state: SessionState, playerId: PlayerId): void {
  if (getActivePartners(state).has(playerId)) {
    const { name } = requireSessionPlayer(state, playerId);
    throw new RuleError("notAllowed", `${name} is locked with a partner. Unlock them first.`);
  }
}

function assertSwappable(state: SessionState, playerId: PlayerId): void {
  const { name } = requireSessionPlayer(state, playerId);
  const match = findCurrentMatch(state, playerId);
  if (!isCheckedIn(state, playerId)) throw new RuleError("notAllowed", `${name} isn't checked in.`);
  if (match?.fixture || getBracketPlayerIds(state).includes(playerId)) {
    throw new RuleError("notAllowed", `${name} is in the bracket. Use a substitute instead.`);
  }
  if (!match && !getAvailableIds(state).includes(playerId)) {
    throw new RuleError("notAllowed", `${name} is waiting to finish another match.`);
  }
  assertUnlocked(state, playerId);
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
