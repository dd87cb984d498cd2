import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useState } from "react";
import { Animated } from "react-native";

import { HAS_NATIVE_DRIVER } from "@/constants/motion";

import { useReducedMotion } from "./useReducedMotion";

const HALF_PERIOD_MS = 800;

/** An opacity that loops between 1 and 0.5. It stays at 1 out of focus and under reduced motion. */
export function usePulse(): Animated.Value {
  const [opacity] = useState(() => new Animated.Value(1));
  const isMotionReduced = useReducedMotion();

  useFocusEffect(
    useCallback(() => {
      if (isMotionReduced) return;
      const fadeTo = (toValue: number) =>
        Animated.timing(opacity, {
          toValue,
          duration: HALF_PERIOD_MS,
          isInteraction: false,
          useNativeDriver: HAS_NATIVE_DRIVER,
        });
      const loop = Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
      loop.start();
      return () => {
        loop.stop();
        opacity.setValue(1);
      };
    }, [isMotionReduced, opacity]),
  );

  return opacity;
}
