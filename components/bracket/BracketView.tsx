import { memo } from "react";
import type { BracketProgress } from "@/engine/bracket/progress";
import { getChampionIndex } from "@/engine/bracket/progress";
import { usePlayerNames } from "@/hooks/usePlayerNames";
import { useSessionSelector } from "@/hooks/useStore";
import { formatTeamName } from "@/utils/playerNames";
import { ChampionCard } from "./ChampionCard";
import { ContentColumn } from "./ContentColumn";
import { EliminationTree } from "./EliminationTree";
import { RoundRobinSchedule } from "./RoundRobinSchedule";
import { RoundRobinTable } from "./RoundRobinTable";
import { TeamList } from "./TeamList";

interface BracketViewProps {
  progress: BracketProgress;
  isPreview?: boolean;
}

export const BracketView = memo(function BracketView({
  progress,
  isPreview = false,
}: BracketViewProps) {
  const names = usePlayerNames();
  const isEnded = useSessionSelector((state) => state.session.endedAt !== null);
  const teamNames = progress.bracket.teams.map((team) => formatTeamName(names, team.playerIds));
  const championIndex = getChampionIndex(progress);

  return (
    <>
      {championIndex !== null && (
        <ContentColumn>
          <ChampionCard teamName={teamNames[championIndex] ?? ""} />
        </ContentColumn>
      )}
      {progress.bracket.format === "roundRobin" ? (
        <ContentColumn>
          {!isPreview && <RoundRobinTable progress={progress} teamNames={teamNames} />}
          <RoundRobinSchedule progress={progress} />
        </ContentColumn>
      ) : (
        <EliminationTree progress={progress} />
      )}
      <ContentColumn>
        <TeamList progress={progress} teamNames={teamNames} canWithdraw={!isPreview && !isEnded} />
      </ContentColumn>
    </>
  );
});
