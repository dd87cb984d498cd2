import escapeRegExp from "lodash/escapeRegExp";

/** The row's accessible name reads "Ana, rank 1, 1 win, 0 losses, streak W1, 100%, …". */
export function getLeaderboardRow(page, playerName) {
  const name = new RegExp(`^${escapeRegExp(playerName)}, (rank \\d+|unranked),`);
  return page.getByRole("group", { name });
}
