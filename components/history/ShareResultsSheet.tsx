import { useRef } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Sheet } from "@/components/ui/Sheet";
import { RADIUS, SPACING } from "@/constants/layout";
import { getFileBaseName } from "@/engine/export/fileName";
import { getTextSummary } from "@/engine/export/textSummary";
import { usePaidShare } from "@/hooks/usePaidShare";
import { useSessionSelector } from "@/hooks/useStore";
import { shareText } from "@/lib/share";
import { showToast } from "@/lib/toast";
import { shareViewImage } from "@/services/export/shareViewImage";

import { ResultsImage } from "./ResultsImage";

const MAX_IMAGE_WIDTH = 400;

/** Open while mounted. */
export function ShareResultsSheet({ onClose }: { onClose: () => void }) {
  const state = useSessionSelector((sessionState) => sessionState);
  const runShare = usePaidShare("shareHistory");
  const imageRef = useRef<View>(null);

  const shareSummaryText = async () => {
    const outcome = await shareText({ title: state.session.name, message: getTextSummary(state) });
    if (outcome === "copied") showToast("Results copied", { type: "success" });
    if (outcome !== "dismissed") onClose();
  };

  const shareSummaryImage = async () => {
    await shareViewImage(imageRef, getFileBaseName(state.session));
    onClose();
  };

  return (
    <Sheet
      isOpen
      title="Share results"
      subtitle="The image shows the leaders. The text lists every player and match."
      onClose={onClose}
      footer={
        <View style={styles.actions}>
          <Button
            label="Share text"
            icon="chatbubble"
            variant="secondary"
            onPress={() => runShare(shareSummaryText)}
            style={styles.action}
          />
          <Button
            label="Share image"
            icon="image"
            onPress={() => runShare(shareSummaryImage)}
            style={styles.action}
          />
        </View>
      }
    >
      {/* The corners are rounded outside the captured view, so that the image has none. */}
      <View style={styles.preview}>
        <ResultsImage ref={imageRef} state={state} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  preview: {
    width: "100%",
    maxWidth: MAX_IMAGE_WIDTH,
    alignSelf: "center",
    overflow: "hidden",
    borderRadius: RADIUS.card,
  },
  actions: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  action: { flexGrow: 1, paddingHorizontal: SPACING.sm },
});
