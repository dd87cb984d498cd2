import { useIsFocused } from "@react-navigation/native";
import type { ReactNode } from "react";
import { Freeze } from "react-freeze";
import { Platform } from "react-native";

/**
 * Suspends a screen while the browser hides it with `display: none`. A virtualized list would
 * measure each row there as zero high, and so mount all of them. Phones keep the screen's layout.
 */
export function CoveredScreenFreeze({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return <Freeze freeze={Platform.OS === "web" && !isFocused}>{children}</Freeze>;
}
