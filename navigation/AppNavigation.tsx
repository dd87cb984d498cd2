import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native";
import { useMemo, useState } from "react";

import { NotificationTapHost } from "@/components/spectator/NotificationTapHost";
import { DoubleTapGuard } from "@/components/ui/DoubleTapGuard";
import { OverlayHost } from "@/components/ui/OverlayHost";
import type { Palette } from "@/constants/palette";
import { useServices } from "@/context/ServicesContext";
import { useTheme } from "@/context/ThemeContext";

import { createLinking } from "./linking";
import { RootStack } from "./RootStack";

const DOCUMENT_TITLE = { formatter: () => "Fairfour" };

function createNavigationTheme({ isDark, colors }: Palette): Theme {
  return {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.page,
      card: colors.bar,
      text: colors.text,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

export function AppNavigation() {
  const palette = useTheme();
  const { linkBaseUrl } = useServices();
  const theme = useMemo(() => createNavigationTheme(palette), [palette]);
  const linking = useMemo(() => createLinking(linkBaseUrl), [linkBaseUrl]);
  const [screenKey, setScreenKey] = useState<string>();

  return (
    <NavigationContainer
      theme={theme}
      linking={linking}
      documentTitle={DOCUMENT_TITLE}
      onStateChange={(state) => setScreenKey(state?.routes.at(-1)?.key)}
    >
      <OverlayHost>
        <RootStack />
      </OverlayHost>
      <DoubleTapGuard layerKey={screenKey} />
      <NotificationTapHost />
    </NavigationContainer>
  );
}
