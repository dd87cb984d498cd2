import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";

import { MAX_CONTENT_WIDTH } from "@/constants/layout";
import { GRADIENTS } from "@/constants/palette";
import { useTheme } from "@/context/ThemeContext";
import { playHaptic } from "@/lib/haptics";

import { TabButton, type TabName } from "./TabButton";

export function SessionTabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { colors } = useTheme();

  return (
    <View style={{ paddingBottom: insets.bottom, backgroundColor: colors.bar }}>
      <LinearGradient colors={GRADIENTS.tabLine} start={[0, 0]} end={[1, 0]} style={styles.line} />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            onPress={() => {
              // `useScrollToTop` listens for this event on the selected tab.
              const event = navigation.emit({
                type: "tabPress",
                target: route.key,
                canPreventDefault: true,
              });
              if (index === state.index || event.defaultPrevented) return;
              playHaptic("selection");
              navigation.navigate(route.name);
            }}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { height: 2 },
  tabs: { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", flexDirection: "row" },
});
