import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { Touchable } from "@/components/ui/Touchable";
import { MIN_TARGET_SIZE, RADIUS, SPACING } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import type { ImportEdit, ImportRow } from "@/engine/roster/importPlan";
import { SKIP_REASON_LABELS } from "@/engine/roster/reader/listItem";

import { PlayerSummary } from "./PlayerSummary";
import { PlayerTag } from "./PlayerTag";
import { formatProfile } from "./profileText";

interface ImportRowCardProps {
  row: ImportRow;
  onChange: (edit: ImportEdit) => void;
  onEdit: () => void;
}

function getExclusionReason({ item, isAlreadyHere }: ImportRow): string {
  if (item.skipReason) return SKIP_REASON_LABELS[item.skipReason];
  return isAlreadyHere ? "Already on the roster" : "You left this one out";
}

export function ImportRowCard({ row, onChange, onEdit }: ImportRowCardProps) {
  const { colors } = useTheme();
  const { item, profile, isIncluded } = row;
  const reason = `Line ${item.lineNumber} · ${getExclusionReason(row)}`;

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Touchable
          role="checkbox"
          aria-label={profile.name || item.text}
          aria-checked={isIncluded}
          accessibilityHint={isIncluded ? formatProfile(profile) : reason}
          onPress={() => onChange({ isIncluded: !isIncluded })}
          style={styles.toggle}
        >
          <Icon
            name={isIncluded ? "checkbox" : "square-outline"}
            size={24}
            color={isIncluded ? colors.primary : colors.outline}
          />
          {isIncluded ? (
            <PlayerSummary name={profile.name} profile={profile} hasAvatar={false}>
              {row.savedPlayer && !row.nameError && (
                <PlayerTag label="Saved player" icon="bookmark" tone="green" />
              )}
              {item.warning ? <PlayerTag label={item.warning} icon="warning" tone="amber" /> : null}
            </PlayerSummary>
          ) : (
            <View style={styles.excludedText}>
              <Text numberOfLines={2}>{profile.name}</Text>
              <Text variant="detail" isMuted>
                {reason}
              </Text>
            </View>
          )}
        </Touchable>
        {isIncluded && (
          <IconButton icon="create-outline" label={`Edit ${profile.name}`} onPress={onEdit} />
        )}
      </View>
      {row.needsNameField && (
        <TextField
          // A recycled cell must not carry the focus over to another player.
          key={row.key}
          label={`Name on line ${item.lineNumber}`}
          isLabelHidden
          autoCapitalize="words"
          autoCorrect={false}
          value={profile.name}
          onChangeText={(name) => onChange({ name })}
          error={row.nameError}
          style={styles.nameField}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  row: { flexDirection: "row", alignItems: "center", paddingRight: SPACING.xs },
  toggle: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingLeft: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
  excludedText: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: "center", gap: 2 },
  nameField: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.md },
});
