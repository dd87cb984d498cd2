import type { PlayerId } from "@/types/records";
import type { PlayerNames } from "@/utils/playerNames";

/** The props of every component that lists players. */
export interface PlayerListProps {
  names: PlayerNames;
  highlightedId?: PlayerId | null;
  /** Makes each name a button. */
  onPlayerPress?: (playerId: PlayerId) => void;
}
