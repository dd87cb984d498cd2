import { useMemo, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import {
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperThemeProvider,
  type MD3Theme,
} from "react-native-paper";

import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from "@/constants/palette";
import { ThemeContext } from "@/context/ThemeContext";
import type { Appearance } from "@/slices/preferencesSlice";

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

function createPaperTheme({ isDark, colors }: Palette): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.inset,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.danger,
      onError: colors.onDanger,
      backdrop: colors.backdrop,
    },
  };
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme();
  const scheme = appearance === "system" ? systemScheme : appearance;
  const palette = scheme === "dark" ? DARK_PALETTE : LIGHT_PALETTE;
  const paperTheme = useMemo(() => createPaperTheme(palette), [palette]);

  return (
    <ThemeContext value={palette}>
      <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
