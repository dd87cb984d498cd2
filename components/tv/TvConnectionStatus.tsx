import { CONNECTION_STATUSES, formatUpdateAge } from "@/components/spectator/connectionText";
import { DARK_PALETTE, TV_COLORS } from "@/constants/palette";
import { useClockSelector } from "@/hooks/useClockSelector";
import type { ConnectionStatus } from "@/types/liveLink";
import type { Timestamp } from "@/types/records";

import { TvText } from "./TvText";

export interface TvConnection {
  status: ConnectionStatus;
  updatedAt: Timestamp;
}

export function TvConnectionStatus({ status, updatedAt, scale }: TvConnection & { scale: number }) {
  const ageText = useClockSelector((now) => formatUpdateAge(now - updatedAt));
  const { label, tone } = CONNECTION_STATUSES[status];
  const { text, fill } = DARK_PALETTE.tones[tone];
  const pillStyle = {
    paddingHorizontal: 24 * scale,
    paddingVertical: 6 * scale,
    borderRadius: 26 * scale,
    backgroundColor: fill,
  };

  return (
    <>
      <TvText fontSize={30 * scale} color={TV_COLORS.muted}>
        {ageText}
      </TvText>
      <TvText
        testID="connection-status"
        role="status"
        fontSize={34 * scale}
        color={text}
        style={pillStyle}
      >
        {label}
      </TvText>
    </>
  );
}
