export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const RADIUS = { small: 8, control: 12, card: 14, sheet: 20, pill: 999 } as const;

export const MIN_TARGET_SIZE = 48;

/** The widest that a single column of content grows on a tablet. */
export const MAX_CONTENT_WIDTH = 720;

/** Caps system text scaling where the container cannot grow, such as the tab bar. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const DISABLED_OPACITY = 0.5;

export const SHADOWS = {
  card: "0 1px 6px rgba(0, 0, 0, 0.05)",
  raised: "0 4px 16px rgba(0, 0, 0, 0.16)",
} as const;
