import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACING } from "@/constants/layout";
import { FIXED_COLORS, GRADIENTS } from "@/constants/palette";

export function ChampionCard({ teamName }: { teamName: string }) {
  return (
    <View accessible role="status" aria-label={`Champions: ${teamName}`}>
      <LinearGradient colors={GRADIENTS.gold} start={[0, 0]} end={[1, 1]} style={styles.card}>
        <Icon name="trophy" size={40} color={FIXED_COLORS.ink} />
        <View style={styles.text}>
          <Text variant="overline" color={FIXED_COLORS.ink}>
            Champions
          </Text>
          <Text variant="title" color={FIXED_COLORS.ink}>
            {teamName}
          </Text>
        </View>
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
  },
  text: { flex: 1 },
});
