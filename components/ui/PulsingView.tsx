import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { Animated, type ViewProps } from "react-native";

import { PULSE } from "@/constants/motion";
import { useReducedMotion } from "@/hooks/useReducedMotion";

/** Fades out and in, in a loop. It stays opaque out of focus and under reduced motion. */
export function PulsingView({ style, ...viewProps }: ViewProps) {
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();

  useFocusEffect(
    useCallback(() => {
      if (isMotionReduced) return;
      const fadeTo = (toValue: number) =>
        Animated.timing(opacity, {
          toValue,
          duration: PULSE.halfPeriodMs,
          isInteraction: false,
          useNativeDriver: true,
        });
      const loop = Animated.loop(Animated.sequence([fadeTo(PULSE.minOpacity), fadeTo(1)]));
      loop.start();
      return () => {
        loop.stop();
        opacity.setValue(1);
      };
    }, [isMotionReduced, opacity]),
  );

  return <Animated.View {...viewProps} style={[style, { opacity }]} />;
}
