import { useNavigation } from "@react-navigation/native";
import { useCallback } from "react";

import type { RootNavigation } from "@/navigation/routes.types";

/** Leaves the screen. A screen that a link opened has nothing under it, so it gives way to Home. */
export function useGoBack(): () => void {
  const navigation = useNavigation<RootNavigation>();

  return useCallback(() => {
    // The second press of a double tap arrives after the screen has lost focus.
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else navigation.replace("Home");
  }, [navigation]);
}
