import { useEffect, useState } from "react";
import { shallowEqual } from "react-redux";

import { useAppSelector, useAppStore } from "@/hooks/useStore";
import { formatTimeUp } from "@/services/announcer/announcementText";
import { selectCourtMatches } from "@/services/announcer/courtMatches";
import { startMatchCalls } from "@/services/announcer/matchCalls";
import { getCountdownKey, startTimeUpAlerts } from "@/services/announcer/timeUpAlerts";
import { startTimeUpNotifications } from "@/services/announcer/timeUpNotifications";

import { TimeUpBanner } from "./TimeUpBanner";

/** Calls matches and raises time-up alerts, whichever organizer screen is open. */
export function AnnouncerHost() {
  const store = useAppStore();
  const [countdownKeys, setCountdownKeys] = useState<string[]>([]);
  // Derived from the matches in play, so finishing a match also removes it from the banner.
  const courtLabels = useAppSelector(
    (state) =>
      selectCourtMatches(state)
        .filter((courtMatch) => countdownKeys.includes(getCountdownKey(courtMatch)))
        .map(({ court }) => court.label),
    shallowEqual,
  );

  useEffect(() => startMatchCalls(store), [store]);
  useEffect(() => startTimeUpNotifications(store), [store]);
  useEffect(
    () => startTimeUpAlerts(store, (dueKeys) => setCountdownKeys((keys) => [...keys, ...dueKeys])),
    [store],
  );

  if (courtLabels.length === 0) return null;
  return <TimeUpBanner title={formatTimeUp(courtLabels)} onDismiss={() => setCountdownKeys([])} />;
}
