import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useMemo, type ReactNode } from "react";
import { SafeAreaInsetsContext, useSafeAreaInsets } from "react-native-safe-area-context";

import { SessionTabBar } from "@/components/tabbar/SessionTabBar";
import { CourtsScreen } from "@/screens/CourtsScreen";
import { HistoryScreen } from "@/screens/HistoryScreen";
import { LeaderboardScreen } from "@/screens/LeaderboardScreen";
import { RosterScreen } from "@/screens/RosterScreen";

import type { SessionTabParamList } from "./routes.types";
import { ScreenBoundary } from "./ScreenBoundary";

const Tabs = createBottomTabNavigator<SessionTabParamList>();

/** The tab bar already covers the bottom inset, so a tab's screen must not pad for it again. */
function TabScene({ children }: { children: ReactNode }) {
  const windowInsets = useSafeAreaInsets();
  const sceneInsets = useMemo(() => ({ ...windowInsets, bottom: 0 }), [windowInsets]);

  return (
    <SafeAreaInsetsContext value={sceneInsets}>
      <ScreenBoundary>{children}</ScreenBoundary>
    </SafeAreaInsetsContext>
  );
}

export function SessionTabs() {
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={(props) => <SessionTabBar {...props} />}
    >
      <Tabs.Screen name="Courts" component={CourtsScreen} />
      <Tabs.Screen name="Roster" component={RosterScreen} />
      <Tabs.Screen name="Leaderboard" component={LeaderboardScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
    </Tabs.Navigator>
  );
}
