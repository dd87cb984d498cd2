export const MIN_BRACKET_TEAMS = 2;
export const MAX_BRACKET_TEAMS = 64;
