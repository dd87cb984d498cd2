import type { Selection } from "@/types/records";

import type { Four } from "./candidates";
import { COSTS } from "./costs";
import { countSharedMatches } from "./encounters";
import type { ModeRules } from "./modeRules";
import { splitTeams } from "./splitTeams";

/** The first of the mode's constraints that `players` miss, or null if they meet them all. */
export function findUnmetConstraint(players: Four, rules: ModeRules): Selection["reason"] | null {
  const splitsPartners = players.some(
    ({ partnerId }) => partnerId && !players.some(({ id }) => id === partnerId),
  );
  if (splitsPartners) return "partnerLock";
  if (rules.getMisfit(players) > 0) return "mode";
  if (!rules.canReorder) return null;
  const { gap, partnerRepeatCount } = splitTeams(players, rules);
  if (partnerRepeatCount > 0 || countSharedMatches(players) > 0) return "variety";
  return gap > COSTS.evenGap ? "balance" : null;
}
