import { createContext, useCallback, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Portal } from "react-native-paper";

import { DoubleTapGuard } from "./DoubleTapGuard";

interface OverlayStack {
  topId: string | undefined;
  /** Puts an overlay on top of the stack and returns the function that removes it. */
  pushOverlay: (id: string) => () => void;
}

export const OverlayStackContext = createContext<OverlayStack | null>(null);

/** Hides a layer from VoiceOver and TalkBack. Browsers do the same from `aria-modal`. */
export function getCoveredProps(isCovered: boolean): ViewProps {
  return {
    accessibilityElementsHidden: isCovered,
    importantForAccessibility: isCovered ? "no-hide-descendants" : "auto",
  };
}

/**
 * Draws sheets and dialogs above `children` in the order they opened. They share the app's window,
 * because iOS cannot present sibling modals and a modal would cover the toasts.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const topId = overlayIds.at(-1);

  const pushOverlay = useCallback((id: string) => {
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, []);
  const stack = useMemo(() => ({ topId, pushOverlay }), [topId, pushOverlay]);

  return (
    <OverlayStackContext value={stack}>
      <Portal.Host>
        <View collapsable={false} {...getCoveredProps(topId !== undefined)} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
      <DoubleTapGuard layerKey={topId} />
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
