import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

const DOUBLE_TAP_MS = 250;

/**
 * Absorbs taps for a moment after `layerKey` changes. Otherwise the second press of a double tap
 * would land on the screen or sheet that the first one exposed.
 */
export function DoubleTapGuard({ layerKey }: { layerKey: string | undefined }) {
  const [settledKey, setSettledKey] = useState(layerKey);

  useEffect(() => {
    if (layerKey === settledKey) return;
    const timer = setTimeout(() => setSettledKey(layerKey), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [layerKey, settledKey]);

  if (layerKey === settledKey) return null;
  return <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
