import { useCallback } from "react";
import { isFeatureAllowed } from "@/engine/plan/limits";
import { selectPlan } from "@/slices/planSlice";
import { upgradeOpened } from "@/slices/upgradeSlice";
import type { PaidFeature } from "@/types/session";
import { useAppDispatch, useAppSelector } from "./useStore";

/** `runIfAllowed` runs the action if the plan includes `feature`, and opens Upgrade otherwise. */
export function usePaidAction(feature: PaidFeature) {
  const dispatch = useAppDispatch();
  const isAllowed = useAppSelector((state) => isFeatureAllowed(selectPlan(state), feature));
  const runIfAllowed = useCallback(
    (action: () => void) => {
      if (isAllowed) action();
      else dispatch(upgradeOpened(feature));
    },
    [dispatch, feature, isAllowed],
  );
  return { isAllowed, runIfAllowed };
}
