import { createContext, useContext, type ReactNode } from "react";
import { useWindowDimensions } from "react-native";

import { MAX_COMPACT_FONT_SCALE } from "@/constants/layout";

export const MaxFontScaleContext = createContext<number | undefined>(undefined);

/** Caps system text scaling in bars and score entry, where growth would push content out of view. */
export function FontScaleLimit({ children }: { children: ReactNode }) {
  return <MaxFontScaleContext value={MAX_COMPACT_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** Whether text in this part of the tree is too large for two names to share a line. */
export function useIsLargeText(): boolean {
  const { fontScale } = useWindowDimensions();
  const maxFontScale = useContext(MaxFontScaleContext) ?? Infinity;
  return Math.min(fontScale, maxFontScale) > MAX_COMPACT_FONT_SCALE;
}
