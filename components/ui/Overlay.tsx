import { NavigationContext, NavigationRouteContext, useIsFocused } from "@react-navigation/native";
import { useContext, useId, useLayoutEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

import { SessionContext } from "@/context/SessionContext";
import { useBackKey } from "@/hooks/useBackKey";
import { useModalFocus } from "@/hooks/useModalFocus";

import { getCoveredProps, OverlayStackContext } from "./OverlayHost";

interface OverlayProps {
  role: "dialog" | "alertdialog";
  label: string;
  onClose: () => void;
  children: ReactNode;
}

function OverlayLayer({ role, label, onClose, children }: OverlayProps) {
  const stack = useContext(OverlayStackContext);
  if (!stack) throw new Error("Overlay must be rendered inside OverlayHost");
  const { topId, pushOverlay } = stack;
  const id = useId();
  const isTopmost = topId === id;
  const layerRef = useModalFocus(isTopmost);

  useLayoutEffect(() => pushOverlay(id), [id, pushOverlay]);
  useBackKey(isTopmost, onClose);

  return (
    <View
      ref={layerRef}
      role={role}
      aria-modal={isTopmost}
      aria-label={label}
      onAccessibilityEscape={onClose}
      {...getCoveredProps(!isTopmost)}
      style={styles.layer}
    >
      {children}
    </View>
  );
}

/** A modal layer above the navigator. It is absent while another screen covers its own. */
export function Overlay(props: OverlayProps) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const sessionId = useContext(SessionContext);
  const isScreenFocused = useIsFocused();
  if (!isScreenFocused) return null;

  // A portal renders under its host, so the screen's contexts have to be provided again.
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <SessionContext value={sessionId}>
            <OverlayLayer {...props} />
          </SessionContext>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1, overflow: "hidden", outlineStyle: "solid", outlineWidth: 0 },
});
