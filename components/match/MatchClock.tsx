import clamp from "lodash/clamp";
import type { ComponentProps } from "react";

import { Text } from "@/components/ui/Text";
import { useClockSelector } from "@/hooks/useClockSelector";
import type { Placement, Timestamp } from "@/types/records";
import { formatClock, SECOND_MS } from "@/utils/time";

interface MatchClockProps extends Omit<ComponentProps<typeof Text>, "children"> {
  placement: Placement;
}

function getClockSeconds({ startedAt, endsAt }: Placement, now: Timestamp): number {
  if (startedAt === null) return 0;
  if (endsAt === null) return Math.floor((now - startedAt) / SECOND_MS);
  // Rounding up makes 0:00 appear only once the time is up.
  return Math.ceil((endsAt - clamp(now, startedAt, endsAt)) / SECOND_MS);
}

/** Counts up from `startedAt`, or down to `endsAt`. A tick re-renders only this component. */
export function MatchClock({ placement, ...textProps }: MatchClockProps) {
  const clockText = useClockSelector((now) => formatClock(getClockSeconds(placement, now)));

  return (
    <Text role="timer" variant="section" isTabular {...textProps}>
      {clockText}
    </Text>
  );
}
