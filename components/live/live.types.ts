import type { SessionCommand } from "@/types/commands";
import type { CourtId, MatchId, PlayerId } from "@/types/records";

/** The one sheet or dialog that is open over the live view. */
export type LiveSheet =
  | { type: "menu" | "settings" | "shareLink" | "addPlayer" }
  | { type: "court" | "renameCourt" | "removeCourt"; courtId: CourtId }
  | { type: "player" | "swap"; playerId: PlayerId }
  | { type: "finish" | "card" | "callOff"; matchId: MatchId }
  | { type: "substitute"; matchId: MatchId; outgoingId: PlayerId };

export type OpenSheet = (sheet: LiveSheet) => void;

export interface LiveSheetProps {
  /** Replaces the current sheet. */
  onOpenSheet: OpenSheet;
  onClose: () => void;
}

export interface BoardHandlers {
  onOpenSheet: OpenSheet;
  /** Runs commands that move rows, so the second press of a double tap must not land. */
  onCommands: (...commands: SessionCommand[]) => void;
}
