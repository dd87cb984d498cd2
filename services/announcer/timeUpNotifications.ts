import groupBy from "lodash/groupBy";
import isEqual from "lodash/isEqual";
import once from "lodash/once";

import {
  hasNotificationPermission,
  requestNotificationPermission,
  scheduleTimeUpNotifications,
} from "@/lib/notifications";
import type { TimeUpNotification } from "@/lib/notifications.types";
import { showToast } from "@/lib/toast";
import { selectPreferences } from "@/slices/preferencesSlice";
import type { AppStore, RootState } from "@/store";

import { formatTimeUp } from "./announcementText";
import { selectCourtMatches } from "./courtMatches";

/** Courts whose countdowns end together share one notification. */
function selectNotifications(state: RootState): TimeUpNotification[] {
  const timedMatches = selectCourtMatches(state).filter(
    ({ match }) => match.placement.endsAt !== null,
  );
  return Object.entries(groupBy(timedMatches, ({ match }) => match.placement.endsAt)).map(
    ([endsAt, courtMatches]) => ({
      title: formatTimeUp(courtMatches.map(({ court }) => court.label)),
      body: "Open Fairfour to enter the score.",
      deliverAt: Number(endsAt),
      hasSound: selectPreferences(state).isSoundEnabled,
    }),
  );
}

function reportSchedulingFailure() {
  showToast("Keep Fairfour open to hear when time is up", {
    detail: "The background alert couldn't be set.",
  });
}

/**
 * Keeps a local notification scheduled for each running countdown, because JavaScript timers stop in
 * the background. Returns the function that stops it.
 */
export function startTimeUpNotifications(store: AppStore): () => void {
  const requestPermissionOnce = once(requestNotificationPermission);
  let previousNotifications: TimeUpNotification[] | undefined;
  let pendingUpdate = Promise.resolve();

  async function updateSchedule(notifications: TimeUpNotification[]) {
    if (notifications.length > 0) await requestPermissionOnce();
    if (!(await hasNotificationPermission())) return;
    await scheduleTimeUpNotifications(
      notifications.filter(({ deliverAt }) => deliverAt > Date.now()),
    );
  }

  function handleStateChange() {
    const notifications = selectNotifications(store.getState());
    if (isEqual(notifications, previousNotifications)) return;
    previousNotifications = notifications;
    // Each update cancels and then schedules, so two must not interleave.
    pendingUpdate = pendingUpdate
      .then(() => updateSchedule(notifications))
      .catch(reportSchedulingFailure);
  }

  handleStateChange();
  return store.subscribe(handleStateChange);
}
