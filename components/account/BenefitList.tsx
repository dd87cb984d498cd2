import { StyleSheet, View } from "react-native";

import { Icon, type IconName } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import type { PaidFeature } from "@/types/session";

const BENEFITS: { label: string; icon: IconName; features: PaidFeature[] }[] = [
  {
    label: "Unlimited players and courts",
    icon: "people",
    features: ["extraPlayers", "extraCourts"],
  },
  { label: "Timed matches with a time-up cue", icon: "timer", features: ["timedMatches"] },
  { label: "Full-screen live view for a TV", icon: "tv", features: ["fullScreen"] },
  {
    label: "Partner locks and bracket tools",
    icon: "git-network",
    features: ["partnerLocks", "brackets"],
  },
  { label: "Matchmaking by external rating", icon: "speedometer", features: ["externalRatings"] },
  { label: "CSV and JSON export", icon: "download", features: ["export"] },
  {
    label: "Full history, ready to share",
    icon: "albums",
    features: ["fullHistory", "shareHistory"],
  },
  { label: "Cloud sync across devices", icon: "cloud-done", features: ["cloudSync"] },
  { label: "Priority support", icon: "help-buoy", features: ["prioritySupport"] },
];

export function BenefitList({ highlightedFeature }: { highlightedFeature: PaidFeature | null }) {
  const { fill, text } = useTheme().tones.violet;

  return (
    <View>
      {BENEFITS.map(({ label, icon, features }) => {
        const isHighlighted = highlightedFeature !== null && features.includes(highlightedFeature);
        return (
          <View key={label} style={[styles.benefit, isHighlighted && { backgroundColor: fill }]}>
            <Icon name={icon} size={18} color={text} />
            <Text
              variant={isHighlighted ? "bodyStrong" : "body"}
              tone={isHighlighted ? "violet" : undefined}
              style={styles.label}
            >
              {label}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  benefit: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginHorizontal: -SPACING.sm,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 6,
    borderRadius: RADIUS.small,
  },
  label: { flex: 1 },
});
