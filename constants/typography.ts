import type { TextStyle } from "react-native";

export const TYPOGRAPHY = {
  pageTitle: { fontSize: 28, fontWeight: "800", letterSpacing: -0.4 },
  title: { fontSize: 20, fontWeight: "800" },
  section: { fontSize: 18, fontWeight: "800" },
  cardTitle: { fontSize: 16, fontWeight: "700" },
  body: { fontSize: 15, fontWeight: "400" },
  bodyStrong: { fontSize: 15, fontWeight: "700" },
  label: { fontSize: 14, fontWeight: "700" },
  detail: { fontSize: 13, fontWeight: "400" },
  caption: { fontSize: 12, fontWeight: "600" },
  overline: { fontSize: 12, fontWeight: "700", letterSpacing: 0.6, textTransform: "uppercase" },
  score: { fontSize: 28, fontWeight: "800", fontVariant: ["tabular-nums"] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
