import { Note } from "@/components/ui/Note";
import { FREE_PLAYER_LIMIT } from "@/engine/plan/limits";
import type { ImportRow } from "@/engine/roster/importPlan";
import { getPresentCount } from "@/engine/session/attendance";
import { usePaidAction } from "@/hooks/usePaidAction";
import { useAppDispatch, useSessionSelector } from "@/hooks/useStore";
import { upgradeOpened } from "@/slices/upgradeSlice";
import type { PaidFeature } from "@/types/session";

interface ImportNotesProps {
  includedRows: ImportRow[];
  isCheckingIn: boolean;
}

/** Says before the import which parts of the list the free plan cannot take. */
export function ImportNotes({ includedRows, isCheckingIn }: ImportNotesProps) {
  const dispatch = useAppDispatch();
  const extraPlayers = usePaidAction("extraPlayers");
  const ratings = usePaidAction("externalRatings");
  const vacancyCount = Math.max(0, FREE_PLAYER_LIMIT - useSessionSelector(getPresentCount));
  const overflowCount = includedRows.length - vacancyCount;
  const hasRatings = includedRows.some(
    ({ item: { details } }) => details.externalRating ?? details.externalId,
  );
  const createUpgradeAction = (feature: PaidFeature) => ({
    label: "Upgrade",
    onPress: () => dispatch(upgradeOpened(feature)),
  });

  return (
    <>
      {isCheckingIn && overflowCount > 0 && !extraPlayers.isAllowed && (
        <Note
          tone="violet"
          message={`The free plan checks in ${FREE_PLAYER_LIMIT}. The last ${overflowCount} will stay in saved players.`}
          action={createUpgradeAction("extraPlayers")}
        />
      )}
      {hasRatings && !ratings.isAllowed && (
        <Note
          tone="violet"
          message="The ratings in this list are kept only on Pro."
          action={createUpgradeAction("externalRatings")}
        />
      )}
    </>
  );
}
