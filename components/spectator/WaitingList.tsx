import { memo, useDeferredValue } from "react";

import type { PlayerListProps } from "@/components/match/players.types";
import { WaitingRow } from "@/components/queue/WaitingRow";
import type { WaitEstimate } from "@/engine/rotation/waitEstimates";

import { CardGrid } from "./CardGrid";

// A score tap delivers new estimates with the same values.
const MemoizedWaitingRow = memo(WaitingRow);

interface WaitingListProps extends PlayerListProps {
  estimates: WaitEstimate[];
}

const WaitingGrid = memo(function WaitingGrid({ estimates, ...playerProps }: WaitingListProps) {
  return (
    <CardGrid title="Waiting list">
      {estimates.map((estimate) => (
        <MemoizedWaitingRow key={estimate.position} {...estimate} {...playerProps} />
      ))}
    </CardGrid>
  );
});

/** A finish changes every row, so the rows render in the background, after the cards and courts. */
export function WaitingList({ estimates, ...playerProps }: WaitingListProps) {
  const deferredEstimates = useDeferredValue(estimates);
  return <WaitingGrid estimates={deferredEstimates} {...playerProps} />;
}
