import { showToast } from "@/lib/toast";

import { usePaidAction } from "./usePaidAction";
import { usePendingAction } from "./usePendingAction";

const FAILURE_TITLES = {
  export: "Couldn't export the file",
  shareHistory: "Couldn't share the results",
};

/**
 * Returns a function that runs a task ending in the system share sheet, if the plan has `feature`.
 * It ignores a call while a task is running, because the system allows one share sheet at a time.
 */
export function usePaidShare(feature: keyof typeof FAILURE_TITLES) {
  const { runIfAllowed } = usePaidAction(feature);
  const { runAction } = usePendingAction();

  const showFailure = () =>
    showToast(FAILURE_TITLES[feature], {
      type: "error",
      detail: "Your results are safe. Please try again.",
    });

  return (task: () => Promise<void>) =>
    runIfAllowed(() => runAction(feature, () => task().catch(showFailure)));
}
