import { StyleSheet } from "react-native";
import { shallowEqual } from "react-redux";

import { FontScaleLimit } from "@/components/ui/FontScaleLimit";
import { Note } from "@/components/ui/Note";
import { getCourtsToHold } from "@/engine/session/holdOffer";
import { useSessionSelector } from "@/hooks/useStore";
import { showToast } from "@/lib/toast";
import type { Timestamp } from "@/types/records";
import type { Plan } from "@/types/session";

import type { BoardHandlers } from "./live.types";

interface HoldOfferProps extends Pick<BoardHandlers, "onCommands"> {
  plan: Plan;
  now: Timestamp;
}

export function HoldOffer({ plan, now, onCommands }: HoldOfferProps) {
  const courtIds = useSessionSelector((state) => getCourtsToHold(state, plan, now), shallowEqual);
  if (courtIds.length === 0) return null;

  const holdCourts = () => {
    onCommands(...courtIds.map((courtId) => ({ type: "holdCourt" as const, courtId })));
    showToast("One court will wait for another to finish");
  };
  return (
    <FontScaleLimit>
      <Note
        tone="green"
        icon="shuffle"
        message="Same groups every game?"
        action={{ label: "Hold to mix", onPress: holdCourts }}
        style={styles.offer}
      />
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  offer: { borderRadius: 0 },
});
