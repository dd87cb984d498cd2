import { createContext, useCallback, useEffect, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { Portal } from "react-native-paper";

const DOUBLE_TAP_MS = 250;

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
  const [settledId, setSettledId] = useState<string>();
  const topId = overlayIds.at(-1);

  const pushOverlay = useCallback((id: string) => {
    setOverlayIds((ids) => [...ids, id]);
    return () => setOverlayIds((ids) => ids.filter((otherId) => otherId !== id));
  }, []);
  const stack = useMemo(() => ({ topId, pushOverlay }), [topId, pushOverlay]);

  useEffect(() => {
    if (topId === settledId) return;
    const timer = setTimeout(() => setSettledId(topId), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [topId, settledId]);

  return (
    <OverlayStackContext value={stack}>
      <Portal.Host>
        <View collapsable={false} {...getCoveredProps(topId !== undefined)} style={styles.content}>
          {children}
        </View>
      </Portal.Host>
      {/* Absorbs the second press of a double tap, which would land on the newly exposed layer. */}
      {topId !== settledId && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </OverlayStackContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
