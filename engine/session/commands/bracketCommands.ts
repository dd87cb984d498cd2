import {
  createBracket,
  MAX_BRACKET_TEAMS,
  MIN_BRACKET_TEAMS,
} from "@/engine/bracket/createBracket";
import { assertFeatureAllowed } from "@/engine/plan/limits";
import { getPlayerIds } from "@/engine/records/match";
import { RuleError } from "@/engine/RuleError";
import type { BracketTeam, FixtureRef, PlayerId, Stamp } from "@/types/records";
import type { SessionState } from "@/types/session";
import { isCheckedIn } from "../attendance";
import { getJustCalledMatches } from "../justCalledMatches";
import { discardMatches } from "../placement";
import type { CommandHandler } from "./handler.types";
import { startPlay, updateSessionRecord } from "./sessionCommands";

function updateTeams(
  state: SessionState,
  updateTeam: (team: BracketTeam, teamIndex: number) => BracketTeam,
  stamp: Stamp,
): SessionState {
  const { bracket } = state.session;
  if (!bracket) throw new RuleError("notFound", "The bracket has been closed.");
  const teams = bracket.teams.map(updateTeam);
  return updateSessionRecord(state, { bracket: { ...bracket, teams } }, stamp);
}

export const startBracket: CommandHandler<"startBracket"> = (state, input, context) => {
  assertFeatureAllowed(context.plan, "brackets");
  if (state.session.bracket) throw new RuleError("notAllowed", "Close the current bracket first.");
  if (input.teams.length < MIN_BRACKET_TEAMS || input.teams.length > MAX_BRACKET_TEAMS) {
    const message = `A bracket takes ${MIN_BRACKET_TEAMS} to ${MAX_BRACKET_TEAMS} teams.`;
    throw new RuleError("invalidInput", message);
  }
  const playerIds = new Set(input.teams.flat().filter((id) => isCheckedIn(state, id)));
  if (playerIds.size !== input.teams.length * 2) {
    throw new RuleError("invalidInput", "Every player must be checked in and on one team only.");
  }

  const bracket = createBracket(context.stamp, input.format, input.teams);
  // Courts fill as soon as the roster is done, so a bracket set up right afterwards would wait a game.
  const preemptedMatches = getJustCalledMatches(state, context.now).filter((match) =>
    getPlayerIds(match).some((playerId) => playerIds.has(playerId)),
  );
  const nextState = discardMatches(startPlay(state, {}, context), preemptedMatches, context.stamp);
  return updateSessionRecord(nextState, { bracket }, context.stamp);
};

export const withdrawTeam: CommandHandler<"withdrawTeam"> = (state, { teamIndex }, { stamp }) =>
  updateTeams(
    state,
    (team, index) => (index === teamIndex ? { ...team, isWithdrawn: true } : team),
    stamp,
  );

export const closeBracket: CommandHandler<"closeBracket"> = (state, _input, { stamp }) =>
  updateSessionRecord(state, { bracket: null }, stamp);

/**
 * A substitute stays on the team for its later bracket matches. A team that the substitute played
 * for earlier is withdrawn, so that no correction can bring it back to meet them.
 */
export function replaceBracketPlayer(
  state: SessionState,
  fixture: FixtureRef,
  { outgoingId, incomingId }: { outgoingId: PlayerId; incomingId: PlayerId },
  stamp: Stamp,
): SessionState {
  if (state.session.bracket?.id !== fixture.bracketId) return state;
  const getReplacement = (playerId: PlayerId) => (playerId === outgoingId ? incomingId : playerId);
  const updateTeam = (team: BracketTeam, teamIndex: number): BracketTeam => {
    const [firstId, secondId] = team.playerIds;
    if (team.playerIds.includes(incomingId)) return { ...team, isWithdrawn: true };
    if (!fixture.teamIndexes.includes(teamIndex)) return team;
    return { ...team, playerIds: [getReplacement(firstId), getReplacement(secondId)] };
  };
  return updateTeams(state, updateTeam, stamp);
}
