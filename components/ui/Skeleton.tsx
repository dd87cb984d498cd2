import { Animated, type DimensionValue } from "react-native";

import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";
import { usePulse } from "@/hooks/usePulse";

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** A placeholder block for content that waits on the network. */
export function Skeleton({ height, width = "100%", radius = RADIUS.small }: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = usePulse();

  return (
    <Animated.View
      aria-hidden
      style={{ width, height, opacity, borderRadius: radius, backgroundColor: colors.skeleton }}
    />
  );
}
