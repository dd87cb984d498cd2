import type { LiveSheetProps } from "@/components/live/live.types";
import { getCardNote, getCardSubtitle, QUEUE_SLOTS } from "@/components/queue/cardText";
import { QueueLineup } from "@/components/queue/QueueLineup";
import { ActionRow } from "@/components/ui/ActionRow";
import { Note } from "@/components/ui/Note";
import { Sheet } from "@/components/ui/Sheet";
import { isRotationCard } from "@/engine/records/match";
import { explainCard } from "@/engine/rotation/explain";
import { isCheckedIn } from "@/engine/session/attendance";
import { getQueueCards } from "@/engine/session/queue";
import { useLineupState } from "@/hooks/useLineupState";
import { usePlayerNames } from "@/hooks/usePlayerNames";
import type { QueueCard } from "@/types/board";
import type { Match, PlayerId } from "@/types/records";
import { getPlayerName } from "@/utils/playerNames";

interface QueueCardSheetProps extends LiveSheetProps {
  match: Match;
}

function getSheetSubtitle(card: QueueCard): string {
  if (!isRotationCard(card.match)) return getCardSubtitle(card);
  return card.slot === "upFirst"
    ? "These players take the next free court"
    : "A forecast: it may change as it moves up";
}

export function QueueCardSheet({ match, onOpenSheet, onClose }: QueueCardSheetProps) {
  const state = useLineupState();
  const names = usePlayerNames();
  const matchId = match.id;
  const card = getQueueCards(state).find((other) => other.match.id === matchId);
  if (!card) return null;

  const getName = (playerId: PlayerId) => getPlayerName(names, playerId).text;
  const note = getCardNote(card, names);
  // A bracket match simply waits for players who are on another court.
  const replaceableIds = card.unavailableIds.filter(
    (id) => match.fixture === null || !isCheckedIn(state, id),
  );

  return (
    <Sheet
      isOpen
      title={QUEUE_SLOTS[card.slot].title}
      subtitle={getSheetSubtitle(card)}
      onClose={onClose}
    >
      <Note message={explainCard(match, state.session.mode, getName)} />
      <QueueLineup
        teams={match}
        names={names}
        onPlayerPress={(playerId) => onOpenSheet({ type: "player", playerId })}
      />
      {note !== null && <Note tone="amber" message={note} />}
      {match.placement.isReturned && (
        <ActionRow
          icon="checkmark-circle-outline"
          tone="green"
          label="Enter score"
          description="Records the result without a court"
          onPress={() => onOpenSheet({ type: "finish", matchId })}
        />
      )}
      {replaceableIds.map((outgoingId) => (
        <ActionRow
          key={outgoingId}
          icon="medkit-outline"
          label={`Substitute ${getName(outgoingId)}`}
          onPress={() => onOpenSheet({ type: "substitute", matchId, outgoingId })}
        />
      ))}
      {match.placement.isReturned && (
        <ActionRow
          icon="close-circle-outline"
          tone="amber"
          label="End with no result"
          onPress={() => onOpenSheet({ type: "callOff", matchId })}
        />
      )}
    </Sheet>
  );
}
