import { useState } from "react";

import { Screen } from "@/components/ui/Screen";
import { estimateWaits } from "@/engine/rotation/waitEstimates";
import { getUsableCourts } from "@/engine/session/courts";
import { useClockSelector } from "@/hooks/useClockSelector";
import { useOnDeckWatch } from "@/hooks/useOnDeckWatch";
import type { PlayerId } from "@/types/records";
import { MINUTE_MS } from "@/utils/time";

import { AlertNotes } from "./AlertNotes";
import type { OpenLink } from "./LiveLinkGate";
import { NamePicker } from "./NamePicker";
import { OnDeckAlert } from "./OnDeckAlert";
import { SessionNotes } from "./SessionNotes";
import { SpectatorBoard } from "./SpectatorBoard";
import { SpectatorHeader } from "./SpectatorHeader";
import { WatchBar } from "./WatchBar";

export function SpectatorView(link: OpenLink) {
  const { shareCode, board, status, isOwnerPro } = link;
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const watch = useOnDeckWatch(shareCode, status === "live");
  const { playerId } = watch;
  const player = playerId === null ? undefined : board.sessionPlayers[playerId];
  const estimateTime = useClockSelector((now) => now - (now % MINUTE_MS));
  const courts = getUsableCourts(board.courts, isOwnerPro ? "pro" : "free");
  const estimates = estimateWaits(
    { ...board.session, courts, matches: Object.values(board.liveMatches) },
    estimateTime,
  );

  function choosePlayer(chosenId: PlayerId | null) {
    setIsPickerOpen(false);
    if (chosenId === null) watch.stopWatch();
    else watch.startWatch(chosenId);
  }

  return (
    <>
      {isPickerOpen ? (
        <NamePicker
          sessionPlayers={board.sessionPlayers}
          watchedId={playerId}
          onChoose={choosePlayer}
          onClose={() => setIsPickerOpen(false)}
        />
      ) : (
        <Screen isScrollable={false} isFullWidth header={<SpectatorHeader {...link} />}>
          <WatchBar
            board={board}
            playerId={playerId}
            estimate={estimates.find((estimate) => estimate.playerId === playerId)}
            onChoosePress={() => setIsPickerOpen(true)}
          />
          <SpectatorBoard
            board={board}
            usableCourts={courts}
            estimates={estimates}
            highlightedId={playerId}
            onPlayerPress={watch.startWatch}
          >
            {playerId !== null && (
              <AlertNotes
                pushStatus={watch.pushStatus}
                isChimeLocked={watch.isChimeLocked}
                onUnlockChime={watch.unlockChime}
              />
            )}
            <SessionNotes session={board.session} status={status} />
          </SpectatorBoard>
        </Screen>
      )}
      {player && (
        <OnDeckAlert
          key={player.id}
          shareCode={shareCode}
          session={board.session}
          player={player}
        />
      )}
    </>
  );
}
