import { MenuRow } from "@/components/ui/MenuRow";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { upgradeOpened } from "@/slices/upgradeSlice";
import { selectHiddenSessionIds } from "@/slices/workspaceSelectors";
import { formatCount } from "@/utils/formatCount";

/** Replaces the older sessions on the free plan. */
export function FullHistoryRow() {
  const dispatch = useAppDispatch();
  const hiddenCount = useAppSelector((state) => selectHiddenSessionIds(state).size);
  return (
    <MenuRow
      label="Full session history"
      description={
        hiddenCount > 0
          ? `See ${formatCount(hiddenCount, "older session")}.`
          : "The free plan keeps your last session."
      }
      icon="albums-outline"
      tone="violet"
      hasPaidMark
      onPress={() => dispatch(upgradeOpened("fullHistory"))}
    />
  );
}
