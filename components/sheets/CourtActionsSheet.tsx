import type { LiveSheetProps } from "@/components/live/live.types";
import { useSheetCommand } from "@/components/live/useSheetCommand";
import { ActionRow } from "@/components/ui/ActionRow";
import { Sheet } from "@/components/ui/Sheet";
import { getMatchesOnCourt } from "@/engine/session/queue";
import { useLineupState } from "@/hooks/useLineupState";
import { useAppDispatch } from "@/hooks/useStore";
import { callMatchAgain } from "@/services/announcer/announce";
import type { Court } from "@/types/records";

interface CourtActionsSheetProps extends LiveSheetProps {
  court: Court;
}

export function CourtActionsSheet({ court, onOpenSheet, onClose }: CourtActionsSheetProps) {
  const state = useLineupState();
  const dispatch = useAppDispatch();
  const runAndClose = useSheetCommand(onClose);
  const { id: courtId, status } = court;
  const matches = getMatchesOnCourt(state);
  const match = matches.find(({ placement }) => placement.courtId === courtId);
  const canHold = status === "open" && !state.session.isLastGames && matches.length > 1;

  return (
    <Sheet isOpen title={court.label} onClose={onClose}>
      {match && (
        <>
          <ActionRow
            icon="megaphone-outline"
            label="Call again"
            description="Announces this match out loud"
            onPress={() => {
              dispatch(callMatchAgain(state.session.id, match.id));
              onClose();
            }}
          />
          {canHold && (
            <ActionRow
              icon="shuffle"
              label="Hold to mix"
              description="Its next match waits for another court to finish"
              onPress={() => runAndClose({ type: "holdCourt", courtId })}
            />
          )}
          <ActionRow
            icon="close-circle-outline"
            tone="amber"
            label="End with no result"
            description="Nobody gets a win or a loss"
            onPress={() => onOpenSheet({ type: "callOff", matchId: match.id })}
          />
        </>
      )}
      {status === "open" ? (
        <ActionRow
          icon="pause"
          tone="neutral"
          label="Pause court"
          description={match ? "Stays empty after this game" : "Stays empty until you resume it"}
          onPress={() => runAndClose({ type: "pauseCourt", courtId })}
        />
      ) : (
        <ActionRow
          icon="play"
          tone="green"
          label={status === "held" ? "Stop holding" : "Resume court"}
          description="Takes the next match as soon as it is free"
          onPress={() => runAndClose({ type: "resumeCourt", courtId })}
        />
      )}
      <ActionRow
        icon="pencil"
        tone="neutral"
        label="Rename court"
        onPress={() => onOpenSheet({ type: "renameCourt", courtId })}
      />
      <ActionRow
        icon="trash-outline"
        tone="red"
        label="Remove court"
        onPress={() => onOpenSheet({ type: "removeCourt", courtId })}
      />
    </Sheet>
  );
}
