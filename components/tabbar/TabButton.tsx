import { useEffect, useState } from "react";
import { Animated, Platform, StyleSheet } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_COMPACT_FONT_SCALE, RADIUS } from "@/constants/layout";
import { HAS_NATIVE_DRIVER } from "@/constants/motion";
import { useTheme } from "@/context/ThemeContext";
import { useReducedMotion } from "@/hooks/useReducedMotion";

const TAB_ICONS = {
  Courts: "grid",
  Roster: "people",
  Leaderboard: "trophy",
  History: "time",
} as const;
const IDLE_SCALE = 0.92;

export type TabName = keyof typeof TAB_ICONS;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

export function TabButton({ name, isSelected, onPress }: TabButtonProps) {
  const { colors, tabs } = useTheme();
  const targetScale = useReducedMotion() || isSelected ? 1 : IDLE_SCALE;
  const [scale] = useState(() => new Animated.Value(targetScale));
  const color = isSelected ? tabs[name].text : colors.muted;

  useEffect(() => {
    Animated.spring(scale, {
      toValue: targetScale,
      damping: 14,
      stiffness: 220,
      useNativeDriver: HAS_NATIVE_DRIVER,
    }).start();
  }, [scale, targetScale]);

  return (
    <Touchable
      // VoiceOver has no trait for the tab role, and would announce no role at all.
      role={Platform.OS === "ios" ? "button" : "tab"}
      aria-label={name}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View
        style={[
          styles.pill,
          { transform: [{ scale }] },
          isSelected && { backgroundColor: tabs[name].fill },
        ]}
      >
        <Icon
          name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
          size={22}
          color={color}
        />
      </Animated.View>
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={isSelected && styles.selectedLabel}
      >
        {name}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: 6, borderRadius: RADIUS.control },
  pill: {
    width: 56,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: 16,
  },
  selectedLabel: { fontWeight: "800" },
});
