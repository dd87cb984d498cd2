import { useNavigation } from "@react-navigation/native";

import { Button } from "@/components/ui/Button";
import { usePendingAction } from "@/hooks/usePendingAction";
import { useAppDispatch } from "@/hooks/useStore";
import { showToast } from "@/lib/toast";
import { repeatSession } from "@/slices/rosterThunks";
import type { SessionId } from "@/types/records";

export function RepeatSessionButton({ previousId }: { previousId: SessionId }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { pendingAction, runAction } = usePendingAction<"repeat">();

  async function startRepeat() {
    // The second press of a double tap arrives after the screen has lost focus.
    if (!navigation.isFocused()) return;
    try {
      const sessionId = await dispatch(repeatSession(previousId));
      navigation.navigate("Session", { sessionId, screen: "Roster" });
    } catch {
      showToast("The last session couldn't be read", {
        type: "error",
        detail: "Try again, or start a new session.",
      });
    }
  }

  return (
    <Button
      label="Same as last time"
      icon="repeat"
      variant="secondary"
      isLoading={pendingAction !== null}
      onPress={() => runAction("repeat", startRepeat)}
    />
  );
}
