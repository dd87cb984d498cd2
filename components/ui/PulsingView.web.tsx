import { StyleSheet, View, type ViewProps, type ViewStyle } from "react-native";

import { PULSE } from "@/constants/motion";
import { useReducedMotion } from "@/hooks/useReducedMotion";

/** Uses a CSS animation, because in a browser `Animated` renders through React on every frame. */
export function PulsingView({ style, ...viewProps }: ViewProps) {
  const isMotionReduced = useReducedMotion();
  return <View {...viewProps} style={[style, !isMotionReduced && styles.pulse]} />;
}

const styles = StyleSheet.create({
  // React Native's types do not declare these react-native-web properties.
  pulse: {
    animationKeyframes: { to: { opacity: PULSE.minOpacity } },
    animationDuration: `${PULSE.halfPeriodMs}ms`,
    animationDirection: "alternate",
    animationIterationCount: "infinite",
    animationTimingFunction: "ease-in-out",
  } as ViewStyle,
});
