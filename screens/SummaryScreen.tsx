import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { MatchHistory } from "@/components/history/MatchHistory";
import { ShareResultsButton } from "@/components/history/ShareResultsButton";
import { Leaderboard } from "@/components/leaderboard/Leaderboard";
import { ResultsHeader } from "@/components/stats/ResultsHeader";
import { EndSessionButton } from "@/components/summary/EndSessionButton";
import { ExportBar } from "@/components/summary/ExportBar";
import { FairnessPanel } from "@/components/summary/FairnessPanel";
import { SessionOverview } from "@/components/summary/SessionOverview";
import { FontScaleLimit } from "@/components/ui/FontScaleLimit";
import { Screen } from "@/components/ui/Screen";
import { SegmentedChoice } from "@/components/ui/SegmentedChoice";
import { SPACING } from "@/constants/layout";
import { useSessionSelector } from "@/hooks/useStore";

const SECTIONS = [
  { value: "leaderboard", label: "Leaderboard" },
  { value: "history", label: "History" },
  { value: "fairness", label: "Fairness" },
] as const;

export function SummaryScreen() {
  const isEnded = useSessionSelector((state) => state.session.endedAt !== null);
  const [section, setSection] = useState<(typeof SECTIONS)[number]["value"]>("leaderboard");

  return (
    <Screen
      isScrollable={false}
      header={<ResultsHeader title="Session summary" actions={<ShareResultsButton />} />}
      footer={
        <FontScaleLimit>
          <View style={styles.footer}>
            <ExportBar style={styles.footerItem} />
            {!isEnded && <EndSessionButton style={styles.footerItem} />}
          </View>
        </FontScaleLimit>
      }
    >
      <FontScaleLimit>
        <SegmentedChoice
          label="Summary section"
          isLabelHidden
          options={SECTIONS}
          value={section}
          onChange={setSection}
          style={styles.sections}
        />
      </FontScaleLimit>
      {section === "leaderboard" && <Leaderboard header={<SessionOverview />} />}
      {section === "history" && <MatchHistory />}
      {section === "fairness" && <FairnessPanel />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: SPACING.lg, marginTop: SPACING.md, marginBottom: SPACING.xs },
  footer: { flexDirection: "row", flexWrap: "wrap", rowGap: SPACING.sm, columnGap: SPACING.xl },
  footerItem: { flexGrow: 1, flexShrink: 1, flexBasis: 280 },
});
