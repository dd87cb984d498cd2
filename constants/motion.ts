import { Platform } from "react-native";

/** The value for `useNativeDriver`: browsers have no native animation driver. */
export const HAS_NATIVE_DRIVER = Platform.OS !== "web";

export const TRANSITION_MS = 220;

export const PULSE = { minOpacity: 0.5, halfPeriodMs: 800 };
