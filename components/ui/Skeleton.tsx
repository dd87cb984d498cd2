import type { DimensionValue } from "react-native";

import { RADIUS } from "@/constants/layout";
import { useTheme } from "@/context/ThemeContext";

import { PulsingView } from "./PulsingView";

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
  radius?: number;
}

/** A placeholder block for content that waits on the network. */
export function Skeleton({ height, width = "100%", radius = RADIUS.small }: SkeletonProps) {
  const { colors } = useTheme();

  return (
    <PulsingView
      aria-hidden
      style={{ width, height, borderRadius: radius, backgroundColor: colors.skeleton }}
    />
  );
}
