import { useState } from "react";
import { View } from "react-native";
import { BatchedItems } from "@/components/ui/BatchedItems";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { ConfirmDialog } from "@/components/ui/ConfirmDialog";
import { Section } from "@/components/ui/Section";
import { StatusPill } from "@/components/ui/StatusPill";
import { getRemainingTeamIndexes, type BracketProgress } from "@/engine/bracket/progress";
import { useCommand } from "@/hooks/useCommand";
import { TeamLine } from "./TeamLine";

const TEAM_BATCH_SIZE = 8;

interface TeamListProps {
  progress: BracketProgress;
  teamNames: string[];
  canWithdraw: boolean;
}

export function TeamList({ progress, teamNames, canWithdraw }: TeamListProps) {
  const runCommand = useCommand();
  const [withdrawingIndex, setWithdrawingIndex] = useState<number | null>(null);
  const remainingIndexes = getRemainingTeamIndexes(progress);

  const renderAction = (teamIndex: number) => {
    if (progress.isTeamAbsent[teamIndex]) {
      const label = progress.bracket.teams[teamIndex]?.isWithdrawn ? "Withdrew" : "Checked out";
      return (
        <View>
          <StatusPill label={label} tone="neutral" />
        </View>
      );
    }
    if (!canWithdraw || !remainingIndexes.has(teamIndex)) return null;
    return (
      <Button
        label="Withdraw"
        aria-label={`Withdraw ${teamNames[teamIndex]}`}
        variant="text"
        isCompact
        onPress={() => setWithdrawingIndex(teamIndex)}
      />
    );
  };

  return (
    <Section title="Teams by seed">
      <Card>
        <View>
          <BatchedItems batchSize={TEAM_BATCH_SIZE}>
            {teamNames.map((teamName, teamIndex) => (
              <TeamLine key={teamIndex} position={teamIndex + 1} teamName={teamName}>
                {renderAction(teamIndex)}
              </TeamLine>
            ))}
          </BatchedItems>
        </View>
      </Card>
      {withdrawingIndex !== null && (
        <ConfirmDialog
          isOpen
          title={`Withdraw ${teamNames[withdrawingIndex]}?`}
          message="Their remaining matches become walkovers, and they go back to open play."
          confirmLabel="Withdraw"
          onCancel={() => setWithdrawingIndex(null)}
          onConfirm={() => {
            runCommand({ type: "withdrawTeam", teamIndex: withdrawingIndex });
            setWithdrawingIndex(null);
          }}
        />
      )}
    </Section>
  );
}
