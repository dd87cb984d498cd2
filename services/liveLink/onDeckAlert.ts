import { selectWatch, turnAlerted } from "@/slices/watchSlice";
import type { AppThunk } from "@/store";
import type { LiveBoard } from "@/types/liveLink";

/**
 * Returns true exactly once for each turn in which the watched player is on "Up first". The turn
 * key does not change when the card is completed or rebuilt around the player.
 */
export function claimOnDeckAlert(
  shareCode: string,
  session: LiveBoard["session"],
): AppThunk<boolean> {
  return (dispatch, getState) => {
    const watch = selectWatch(getState(), shareCode);
    if (!watch || session.status === "ended") return false;
    const turnKey = session.upFirstTurns[watch.playerId];
    if (turnKey === undefined || turnKey === watch.alertedTurnKey) return false;
    dispatch(turnAlerted({ shareCode, turnKey }));
    return true;
  };
}
