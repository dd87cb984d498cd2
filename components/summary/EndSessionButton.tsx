import { CommonActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { Button } from "@/components/ui/Button";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { useSessionId } from "@/context/SessionContext";
import { hasPoints } from "@/engine/records/match";
import { useGuardedDispatch } from "@/hooks/useCommand";
import { useAppSelector, useSessionSelector } from "@/hooks/useStore";
import { playHaptic } from "@/lib/haptics";
import type { RootNavigation } from "@/navigation/routes.types";
import { endSession } from "@/slices/sessionThunks";
import { selectSessionsToPrune } from "@/slices/workspaceSelectors";
import type { SessionState } from "@/types/session";

import { getEndSessionMessage } from "./endSessionMessage";

/** A match that went back to the queue with a score would be lost just like one on court. */
function countMatchesInPlay({ liveMatches }: SessionState): number {
  return Object.values(liveMatches).filter(
    (match) => match.placement.state === "onCourt" || hasPoints(match),
  ).length;
}

export function EndSessionButton({ style }: { style: StyleProp<ViewStyle> }) {
  const navigation = useNavigation<RootNavigation>();
  const dispatchGuarded = useGuardedDispatch();
  const sessionId = useSessionId();
  const matchCount = useSessionSelector(countMatchesInPlay);
  const prunedSessions = useAppSelector(selectSessionsToPrune);
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  const confirmEnd = () => {
    setIsDialogOpen(false);
    if (!dispatchGuarded(endSession(sessionId))) return;
    playHaptic("success");
    // The summary stays open for sharing, and Back then skips the closed live view.
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => name === "Home" || name === "Summary");
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  };

  return (
    <>
      <Button label="End session" icon="flag" onPress={() => setIsDialogOpen(true)} style={style} />
      <ConfirmDialog
        isOpen={isDialogOpen}
        title="End this session?"
        message={getEndSessionMessage(matchCount, prunedSessions)}
        confirmLabel="End session"
        onConfirm={confirmEnd}
        onCancel={() => setIsDialogOpen(false)}
      />
    </>
  );
}
