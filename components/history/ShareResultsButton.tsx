import { useState } from "react";

import { Button } from "@/components/ui/Button";
import { isFinished } from "@/engine/records/match";
import { usePaidAction } from "@/hooks/usePaidAction";
import { useSessionSelector } from "@/hooks/useStore";

import { ShareResultsSheet } from "./ShareResultsSheet";

export function ShareResultsButton() {
  const hasResults = useSessionSelector((state) => state.pastMatches.some(isFinished));
  const { isAllowed, runIfAllowed } = usePaidAction("shareHistory");
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Button
        label="Share"
        icon="share-social"
        variant="text"
        isCompact
        hasPaidMark={!isAllowed}
        isDisabled={isAllowed && !hasResults}
        onPress={() => runIfAllowed(() => setIsSheetOpen(true))}
      />
      {isSheetOpen && <ShareResultsSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
