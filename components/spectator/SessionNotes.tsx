import { Note } from "@/components/ui/Note";
import { useClockSelector } from "@/hooks/useClockSelector";
import type { ConnectionStatus, LiveBoard } from "@/types/liveLink";

/** An organizer who enters only final scores is silent for a whole game, which is not a fault. */
const STALE_AFTER_GAME_COUNT = 2;

interface SessionNotesProps {
  session: LiveBoard["session"];
  status: ConnectionStatus;
}

export function SessionNotes({ session, status }: SessionNotesProps) {
  const isStale = useClockSelector(
    (now) => now - session.updatedAt > STALE_AFTER_GAME_COUNT * session.typicalGameMs,
  );

  return (
    <>
      {status === "live" && isStale && (
        <Note
          tone="amber"
          icon="time"
          message="Nothing has changed for a while. The organizer may be offline, so listen for your name."
        />
      )}
      {session.isLastGames && (
        <Note tone="amber" icon="flag" message="Last games: no new matches will start." />
      )}
    </>
  );
}
