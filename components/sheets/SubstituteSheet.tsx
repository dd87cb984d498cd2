import type { LiveSheetProps } from "@/components/live/live.types";
import { PlayerPicker } from "@/components/live/PlayerPicker";
import { useSheetCommand } from "@/components/live/useSheetCommand";
import { Note } from "@/components/ui/Note";
import { Sheet } from "@/components/ui/Sheet";
import { getSubstituteCandidates } from "@/engine/session/replacementCandidates";
import { useLineupState } from "@/hooks/useLineupState";
import { usePlayerNames } from "@/hooks/usePlayerNames";
import type { Match, PlayerId } from "@/types/records";
import { getPlayerName } from "@/utils/playerNames";

interface SubstituteSheetProps extends LiveSheetProps {
  match: Match;
  outgoingId: PlayerId;
}

export function SubstituteSheet({ match, outgoingId, onOpenSheet, onClose }: SubstituteSheetProps) {
  const state = useLineupState();
  const names = usePlayerNames();
  const runAndClose = useSheetCommand(onClose);
  const name = getPlayerName(names, outgoingId);
  const candidateIds = getSubstituteCandidates(state, match);

  return (
    <Sheet
      isOpen
      title={`Substitute ${name.text}`}
      subtitle="Who takes over while they sit out?"
      onClose={onClose}
    >
      {candidateIds.length === 0 ? (
        <Note
          tone="amber"
          message="Nobody is free to come on."
          action={{ label: "Add a player", onPress: () => onOpenSheet({ type: "addPlayer" }) }}
        />
      ) : (
        <PlayerPicker
          playerIds={candidateIds}
          onPick={(incomingId) =>
            runAndClose({ type: "substitutePlayer", matchId: match.id, outgoingId, incomingId })
          }
        />
      )}
    </Sheet>
  );
}
