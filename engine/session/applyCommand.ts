import { RuleError } from "@/engine/RuleError";
import type { CommandInputs, CommandType, SessionCommand } from "@/types/commands";
import type { EngineContext, SessionState } from "@/types/session";
import { closeBracket, startBracket, withdrawTeam } from "./commands/bracketCommands";
import {
  addCourt,
  holdCourt,
  pauseCourt,
  removeCourt,
  renameCourt,
  resumeCourt,
} from "./commands/courtCommands";
import type { CommandHandler } from "./commands/handler.types";
import { substitutePlayer, swapPlayers } from "./commands/lineupCommands";
import { lockPartners, unlockPartners } from "./commands/lockCommands";
import { refreshPlayer, setAttendance } from "./commands/rosterCommands";
import {
  adjustScore,
  callOffMatch,
  correctScore,
  finishMatch,
  strikeMatch,
} from "./commands/scoreCommands";
import {
  endSession,
  setLastGames,
  setShareCode,
  startPlay,
  updateSettings,
} from "./commands/sessionCommands";
import { markStartedMatches, undoMatch } from "./commands/undoMatch";
import { settleSession } from "./settleSession";

const HANDLERS: { [Type in CommandType]: CommandHandler<Type> } = {
  updateSettings,
  setShareCode,
  startPlay,
  setLastGames,
  endSession,
  setAttendance,
  refreshPlayer,
  lockPartners,
  unlockPartners,
  swapPlayers,
  substitutePlayer,
  addCourt,
  renameCourt,
  pauseCourt,
  resumeCourt,
  holdCourt,
  removeCourt,
  adjustScore,
  finishMatch,
  callOffMatch,
  undoMatch,
  correctScore,
  strikeMatch,
  startBracket,
  withdrawTeam,
  closeBracket,
};

const ENDED_SESSION_COMMANDS: CommandType[] = [
  "correctScore",
  "strikeMatch",
  "endSession",
  "setShareCode",
];

function runHandler<Type extends CommandType>(
  state: SessionState,
  command: { type: Type } & CommandInputs[Type],
  context: EngineContext,
): SessionState {
  return HANDLERS[command.type](state, command, context);
}

/** The one entry point for changing a session. Throws a RuleError if the command is refused. */
export function applyCommand(
  state: SessionState,
  command: SessionCommand,
  context: EngineContext,
): SessionState {
  if (state.session.endedAt !== null && !ENDED_SESSION_COMMANDS.includes(command.type)) {
    throw new RuleError("notAllowed", "This session has ended.");
  }
  const nextState = runHandler(state, command, context);
  // The most frequent command cannot affect courts or cards.
  if (command.type === "adjustScore") return nextState;

  const settledState = settleSession(nextState, context);
  return command.type === "finishMatch"
    ? markStartedMatches(state, settledState, command.matchId, context.stamp)
    : settledState;
}
