export type Tone = "neutral" | "blue" | "green" | "amber" | "red" | "violet";

interface ToneColors {
  text: string;
  fill: string;
  /** A saturated colour for edges, bars and dots. Not for text. */
  accent: string;
}

const INK = "#0F172A";
const WHITE = "#FFFFFF";

const LIGHT_COLORS = {
  page: "#F8FAFC",
  card: WHITE,
  bar: WHITE,
  inset: "#F1F5F9",
  border: "#E2E8F0",
  outline: "#64748B",
  text: INK,
  muted: "#475569",
  primary: "#1565C0",
  onPrimary: WHITE,
  confirm: "#15803D",
  onConfirm: WHITE,
  danger: "#DC2626",
  onDanger: WHITE,
  skeleton: "#CBD5E1",
  pressed: "#0F172A24",
  backdrop: "#00000073",
};

export interface Palette {
  isDark: boolean;
  colors: typeof LIGHT_COLORS;
  tones: Record<Tone, ToneColors>;
  tabs: Record<"Courts" | "Roster" | "Leaderboard" | "History", Omit<ToneColors, "accent">>;
}

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  colors: LIGHT_COLORS,
  tones: {
    neutral: { text: "#263238", fill: "#EEF2F7", accent: "#94A3B8" },
    blue: { text: "#075985", fill: "#E0F2FE", accent: "#3B82F6" },
    green: { text: "#166534", fill: "#DCFCE7", accent: "#22C55E" },
    amber: { text: "#92400E", fill: "#FEF3C7", accent: "#F59E0B" },
    red: { text: "#991B1B", fill: "#FEE2E2", accent: "#EF4444" },
    violet: { text: "#5B21B6", fill: "#EDE9FE", accent: "#8B5CF6" },
  },
  tabs: {
    Courts: { text: "#1565C0", fill: "#E1EBF7" },
    Roster: { text: "#6D28D9", fill: "#ECE3FA" },
    Leaderboard: { text: "#047857", fill: "#E1F0EB" },
    History: { text: "#92400E", fill: "#F1E6E0" },
  },
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  colors: {
    page: "#0B0C10",
    card: "#16181C",
    bar: "#111214",
    inset: "#1F2937",
    border: "#334155",
    outline: "#64748B",
    text: "#E5E7EB",
    muted: "#94A3B8",
    primary: "#7CC0FF",
    onPrimary: INK,
    confirm: "#22C55E",
    onConfirm: INK,
    danger: "#F87171",
    onDanger: INK,
    skeleton: "#334155",
    pressed: "#FFFFFF29",
    backdrop: "#000000A6",
  },
  tones: {
    neutral: { text: "#E5E7EB", fill: "#1F2937", accent: "#64748B" },
    blue: { text: "#93C5FD", fill: "#0F2536", accent: "#3B82F6" },
    green: { text: "#86EFAC", fill: "#0F291E", accent: "#22C55E" },
    amber: { text: "#FBBF24", fill: "#2B1B0F", accent: "#F59E0B" },
    red: { text: "#FECACA", fill: "#3B0D0D", accent: "#EF4444" },
    violet: { text: "#C4B5FD", fill: "#241B4B", accent: "#8B5CF6" },
  },
  tabs: {
    Courts: { text: "#7CC0FF", fill: "#263543" },
    Roster: { text: "#C4B5FD", fill: "#353343" },
    Leaderboard: { text: "#34D399", fill: "#18392F" },
    History: { text: "#FBBF24", fill: "#403517" },
  },
};

/** Colours that are the same in light and dark. */
export const FIXED_COLORS = {
  /** Labels on gradients, medals, and the green and amber accents. */
  ink: INK,
  white: WHITE,
} as const;

export const GRADIENTS = {
  wordmark: ["#FF6B6B", "#4ECDC4", "#45B7D1"],
  upgrade: ["#FF9F43", "#EE5A24"],
  tabLine: ["#1877F2", "#8B5CF6", "#F59E0B", "#10B981", "#EF4444"],
  resultsImage: ["#0A1834", "#0B0C10"],
  gold: ["#FFD700", "#FFA500"],
  silver: ["#C0C0C0", "#E8E8E8"],
  bronze: ["#CD7F32", "#E9967A"],
} as const;

/** Fills for white labels, from the final backwards. */
export const ROUND_COLORS = ["#B45309", "#BE185D", "#6D28D9", "#1D4ED8", "#0E7490"] as const;

export const TV_COLORS = {
  page: DARK_PALETTE.colors.page,
  card: DARK_PALETTE.colors.card,
  border: DARK_PALETTE.colors.border,
  text: WHITE,
  muted: "#CBD5E1",
  accent: "#FBBF24",
} as const;
