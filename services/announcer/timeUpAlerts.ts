import partition from "lodash/partition";

import { getChainId } from "@/engine/records/match";
import { isTimeUp } from "@/engine/scoring/score";
import { playAlertHaptic } from "@/lib/haptics";
import { loadSound, playSound } from "@/lib/sound";
import { selectPreferences } from "@/slices/preferencesSlice";
import type { AppStore } from "@/store";
import { getMsToNextSecond } from "@/utils/time";

import { announceTimeUp } from "./announce";
import { selectCourtMatches, type CourtMatch } from "./courtMatches";

const SOUND_DURATION_MS = 1100;

/** Stays the same across a substitution, which replaces the match and keeps its countdown. */
export function getCountdownKey({ sessionState, match }: CourtMatch): string {
  return [sessionState.session.id, getChainId(match), match.placement.endsAt].join("/");
}

function playTimeUpCue(store: AppStore, expiredMatches: CourtMatch[]) {
  const { isSoundEnabled } = selectPreferences(store.getState());
  if (isSoundEnabled) playSound("timeUp");
  playAlertHaptic();
  setTimeout(
    () => expiredMatches.forEach((expired) => store.dispatch(announceTimeUp(expired))),
    isSoundEnabled ? SOUND_DURATION_MS : 0,
  );
}

/**
 * Sounds, vibrates, speaks and calls `onTimeUp` when a running countdown ends. One that was already
 * over when it appeared, as after a reload or an undo, is silent. Returns the function that stops it.
 */
export function startTimeUpAlerts(
  store: AppStore,
  onTimeUp: (countdownKeys: string[]) => void,
): () => void {
  let runningKeys = new Set<string>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkCountdowns() {
    const now = Date.now();
    const [expiredMatches, runningMatches] = partition(
      selectCourtMatches(store.getState()).filter(({ match }) => match.placement.endsAt !== null),
      ({ match }) => isTimeUp(match.placement, now),
    );
    const dueMatches = expiredMatches.filter((expired) =>
      runningKeys.has(getCountdownKey(expired)),
    );
    runningKeys = new Set(runningMatches.map(getCountdownKey));
    if (dueMatches.length > 0) {
      playTimeUpCue(store, dueMatches);
      onTimeUp(dueMatches.map(getCountdownKey));
    }

    clearTimeout(timer);
    if (runningKeys.size === 0) return;
    loadSound("timeUp");
    // One long timeout would fire late after a suspension or a change of the system clock.
    timer = setTimeout(checkCountdowns, getMsToNextSecond(now));
  }

  checkCountdowns();
  const unsubscribe = store.subscribe(checkCountdowns);
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
