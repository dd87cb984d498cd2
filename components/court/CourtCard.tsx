import compact from "lodash/compact";
import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";

import { CardNote } from "@/components/match/CardNote";
import { CardPlaceholder } from "@/components/match/CardPlaceholder";
import { MatchCard } from "@/components/match/MatchCard";
import { MatchClock } from "@/components/match/MatchClock";
import { Text } from "@/components/ui/Text";
import type { Tone } from "@/constants/palette";
import { FREE_COURT_LIMIT } from "@/engine/plan/limits";
import { getFallbackNote } from "@/engine/rotation/explain";
import { useIsTimeUp } from "@/hooks/useIsTimeUp";
import type { BoardCourt, BoardMatch } from "@/types/board";
import type { CourtStatus } from "@/types/records";

import { CourtTeams, type CourtTeamsProps } from "./CourtTeams";

interface CourtCardProps extends Omit<CourtTeamsProps, "match"> {
  court: BoardCourt;
  match: BoardMatch | undefined;
  onCourtPress?: () => void;
  /** The card's main button. */
  action?: ReactNode;
  /** A footnote to the match. On an empty court it replaces the default explanation. */
  note?: string;
  isOverPlanLimit?: boolean;
  style?: StyleProp<ViewStyle>;
}

const EMPTY_STATES: Record<
  CourtStatus | "overPlanLimit",
  { label: string; tone: Tone; message: string }
> = {
  open: { label: "Open", tone: "green", message: "Waiting for players" },
  held: { label: "Held", tone: "blue", message: "Waiting to mix with the next court to finish" },
  paused: { label: "Paused", tone: "neutral", message: "No matches start here for now" },
  overPlanLimit: {
    label: "Not in use",
    tone: "violet",
    message: `The free plan uses the first ${FREE_COURT_LIMIT} courts only`,
  },
  removed: { label: "Removed", tone: "neutral", message: "This court is no longer in use" },
};

const PENDING_STATUS_LABELS: Partial<Record<CourtStatus, string>> = {
  held: "Mixes next",
  paused: "Pauses next",
};

/** One court with its match. Without handlers it is read-only. */
export function CourtCard({
  court,
  match,
  onCourtPress,
  action,
  note,
  isOverPlanLimit = false,
  style,
  ...teamsProps
}: CourtCardProps) {
  const isTimeUp = useIsTimeUp(match?.placement);
  const frameProps = {
    title: court.label,
    titleAction: onCourtPress && { label: `${court.label} options`, onPress: onCourtPress },
    action,
    style,
  };

  if (!match) {
    const { label, tone, message } = EMPTY_STATES[isOverPlanLimit ? "overPlanLimit" : court.status];
    return (
      <MatchCard
        {...frameProps}
        tone={tone}
        status={
          <Text variant="label" tone={tone}>
            {label}
          </Text>
        }
      >
        <CardPlaceholder message={note ?? message} />
      </MatchCard>
    );
  }

  const tone = isTimeUp ? "red" : "amber";
  const remarks = [
    isTimeUp && "Time is up",
    match.fixture && "Bracket",
    PENDING_STATUS_LABELS[court.status],
  ];
  return (
    <MatchCard
      {...frameProps}
      tone={tone}
      subtitle={compact(remarks).join(" · ")}
      status={<MatchClock placement={match.placement} tone={tone} />}
    >
      <CourtTeams match={match} {...teamsProps} />
      <CardNote message={getFallbackNote(match.selection)} />
      <CardNote message={note} />
    </MatchCard>
  );
}
