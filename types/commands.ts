import type {
  AttendanceStatus,
  BracketFormat,
  CourtId,
  MatchId,
  PlayerId,
  Score,
  SessionSettings,
  Team,
  TeamSide,
} from "./records";

/** The input of each organizer action on a session, by command type. */
export interface CommandInputs {
  updateSettings: { settings: Partial<SessionSettings> };
  setShareCode: { shareCode: string };
  startPlay: object;
  setLastGames: { isLastGames: boolean };
  endSession: object;

  /** Also adds saved players who are not in the session yet, in list order. */
  setAttendance: { playerIds: PlayerId[]; status: AttendanceStatus };
  /** Applies an edit of a saved player. `shouldRebuildCards` is for skill, gender and rating. */
  refreshPlayer: { playerId: PlayerId; shouldRebuildCards: boolean };
  lockPartners: { playerIds: Team };
  unlockPartners: { playerId: PlayerId };
  /** At least one of the two must be on a card or a court. */
  swapPlayers: { playerIds: [PlayerId, PlayerId] };
  /** Keeps the score and the clock. The outgoing player goes on a break. */
  substitutePlayer: { matchId: MatchId; outgoingId: PlayerId; incomingId: PlayerId };

  addCourt: object;
  renameCourt: { courtId: CourtId; label: string };
  pauseCourt: { courtId: CourtId };
  /** Ends a pause or a hold. */
  resumeCourt: { courtId: CourtId };
  holdCourt: { courtId: CourtId };
  removeCourt: { courtId: CourtId };

  adjustScore: { matchId: MatchId; side: TeamSide; delta: number };
  finishMatch: { matchId: MatchId; score: Score };
  callOffMatch: { matchId: MatchId };
  undoMatch: { matchId: MatchId };
  correctScore: { matchId: MatchId; score: Score };
  strikeMatch: { matchId: MatchId };

  /** `teams` is in seed order. */
  startBracket: { format: BracketFormat; teams: Team[] };
  withdrawTeam: { teamIndex: number };
  /** Removes the bracket. Its results stay in the history. */
  closeBracket: object;
}

export type CommandType = keyof CommandInputs;

export type SessionCommand<T extends CommandType = CommandType> = {
  [Type in T]: { type: Type } & CommandInputs[Type];
}[T];
