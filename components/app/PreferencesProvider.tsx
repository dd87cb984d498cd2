import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, type ReactNode } from "react";

import { useTheme } from "@/context/ThemeContext";
import { useAppSelector } from "@/hooks/useStore";
import { setHapticsEnabled } from "@/lib/haptics";
import { overrideColorScheme } from "@/lib/systemAppearance";
import { selectPreferences } from "@/slices/preferencesSlice";

import { ThemeProvider } from "./ThemeProvider";

function ThemedWindow() {
  const { colors, isDark } = useTheme();

  // The window's own background shows during rotation and screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(colors.page);
  }, [colors.page]);

  return <StatusBar style={isDark ? "light" : "dark"} />;
}

/** Applies the Appearance and Vibration settings to the whole app. */
export function PreferencesProvider({ children }: { children: ReactNode }) {
  const { appearance, isVibrationEnabled } = useAppSelector(selectPreferences);

  useEffect(() => setHapticsEnabled(isVibrationEnabled), [isVibrationEnabled]);
  useEffect(() => overrideColorScheme(appearance === "system" ? null : appearance), [appearance]);

  return (
    <ThemeProvider appearance={appearance}>
      <ThemedWindow />
      {children}
    </ThemeProvider>
  );
}
