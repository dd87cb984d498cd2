import { MatchCard } from "@/components/match/MatchCard";
import { TeamRow } from "@/components/match/TeamRow";
import { VsRule } from "@/components/match/VsRule";
import { Text } from "@/components/ui/Text";
import { isTeamIndex, type Fixture } from "@/engine/bracket/fixture";
import type { BracketProgress } from "@/engine/bracket/progress";
import { usePlayerNames } from "@/hooks/usePlayerNames";
import { useSessionSelector } from "@/hooks/useStore";
import { getEntrantPlaceholder, getFixtureStatus, getFixtureTitle } from "./bracketText";

interface FixtureCardProps {
  progress: BracketProgress;
  fixture: Fixture;
}

export function FixtureCard({ progress, fixture }: FixtureCardProps) {
  const names = usePlayerNames();
  const courts = useSessionSelector((state) => state.courts);
  const { label, tone } = getFixtureStatus(fixture, courts);
  const { match } = fixture;
  const isLive = match?.result === null && match.placement.state === "onCourt";
  const score = isLive ? match.liveScore : match?.result;

  const renderTeam = (sideIndex: 0 | 1) => {
    const side = sideIndex === 0 ? "A" : "B";
    const entrant = fixture.entrants[sideIndex];
    const team = isTeamIndex(entrant) ? progress.bracket.teams[entrant] : undefined;
    return (
      <TeamRow
        playerIds={match?.[`team${side}`] ?? team?.playerIds ?? []}
        names={names}
        placeholder={getEntrantPlaceholder(progress, fixture, sideIndex)}
        score={score?.[`score${side}`]}
        isWinner={team !== undefined && entrant === fixture.winner}
        isLive={isLive}
      />
    );
  };

  return (
    <MatchCard
      title={getFixtureTitle(progress, fixture)}
      tone={tone}
      status={
        label ? (
          <Text variant="caption" tone={tone}>
            {label}
          </Text>
        ) : null
      }
    >
      {renderTeam(0)}
      <VsRule />
      {renderTeam(1)}
    </MatchCard>
  );
}
