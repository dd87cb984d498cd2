import { useEffect } from "react";

import { AddPlayerSheet } from "@/components/roster/AddPlayerSheet";
import { SessionSettingsSheet } from "@/components/session/SessionSettingsSheet";
import { ShareLinkSheet } from "@/components/share/ShareLinkSheet";
import { CourtActionsSheet } from "@/components/sheets/CourtActionsSheet";
import { FinishMatchSheet } from "@/components/sheets/FinishMatchSheet";
import { PlayerActionsSheet } from "@/components/sheets/PlayerActionsSheet";
import { QueueCardSheet } from "@/components/sheets/QueueCardSheet";
import { RenameCourtSheet } from "@/components/sheets/RenameCourtSheet";
import { SessionMenuSheet } from "@/components/sheets/SessionMenuSheet";
import { SubstituteSheet } from "@/components/sheets/SubstituteSheet";
import { SwapSheet } from "@/components/sheets/SwapSheet";
import { useSessionSelector } from "@/hooks/useStore";
import { showToast } from "@/lib/toast";
import type { Court, Match } from "@/types/records";
import type { SessionState } from "@/types/session";

import { CallOffDialog } from "./CallOffDialog";
import type { LiveSheet, LiveSheetProps } from "./live.types";
import { RemoveCourtDialog } from "./RemoveCourtDialog";

function findSheetMatch(state: SessionState, sheet: LiveSheet): Match | undefined {
  const match = "matchId" in sheet ? state.liveMatches[sheet.matchId] : undefined;
  return sheet.type === "card" && match?.placement.state !== "queued" ? undefined : match;
}

function findSheetCourt(state: SessionState, sheet: LiveSheet): Court | undefined {
  const court = "courtId" in sheet ? state.courts[sheet.courtId] : undefined;
  return court?.status === "removed" ? undefined : court;
}

export function LiveSheetHost({ sheet, ...sheetProps }: LiveSheetProps & { sheet: LiveSheet }) {
  const { onClose } = sheetProps;
  const match = useSessionSelector((state) => findSheetMatch(state, sheet));
  const court = useSessionSelector((state) => findSheetCourt(state, sheet));
  const isStale = ("matchId" in sheet && !match) || ("courtId" in sheet && !court);

  useEffect(() => {
    if (!isStale) return;
    onClose();
    showToast("That was just changed on another device");
  }, [isStale, onClose]);

  switch (sheet.type) {
    case "menu":
      return <SessionMenuSheet {...sheetProps} />;
    case "settings":
      return <SessionSettingsSheet isOpen onClose={onClose} />;
    case "shareLink":
      return <ShareLinkSheet isOpen onClose={onClose} />;
    case "addPlayer":
      return <AddPlayerSheet isOpen onClose={onClose} />;
    case "player":
      return <PlayerActionsSheet playerId={sheet.playerId} {...sheetProps} />;
    case "swap":
      return <SwapSheet playerId={sheet.playerId} onClose={onClose} />;
    case "court":
      return court && <CourtActionsSheet court={court} {...sheetProps} />;
    case "renameCourt":
      return court && <RenameCourtSheet court={court} onClose={onClose} />;
    case "removeCourt":
      return court && <RemoveCourtDialog court={court} onClose={onClose} />;
    case "finish":
      return match && <FinishMatchSheet match={match} onClose={onClose} />;
    case "card":
      return match && <QueueCardSheet match={match} {...sheetProps} />;
    case "callOff":
      return match && <CallOffDialog match={match} onClose={onClose} />;
    case "substitute":
      return (
        match && <SubstituteSheet match={match} outgoingId={sheet.outgoingId} {...sheetProps} />
      );
  }
}
