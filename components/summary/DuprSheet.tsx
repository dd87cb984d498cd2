import { useMemo, useState } from "react";

import { Button } from "@/components/ui/Button";
import { Note } from "@/components/ui/Note";
import { SegmentedChoice } from "@/components/ui/SegmentedChoice";
import { Sheet } from "@/components/ui/Sheet";
import { useSessionId } from "@/context/SessionContext";
import { getDuprCoverage, type DuprCoverage, type DuprScoreType } from "@/engine/export/exportDupr";
import { usePaidShare } from "@/hooks/usePaidShare";
import { usePlayerNames } from "@/hooks/usePlayerNames";
import { useAppDispatch, useAppSelector, useSessionSelector } from "@/hooks/useStore";
import { exportSession } from "@/services/export/exportSession";
import { selectPlayers } from "@/slices/workspaceSelectors";
import type { PlayerId } from "@/types/records";
import { formatCount } from "@/utils/formatCount";

import { DuprIdSheet } from "./DuprIdSheet";
import { DuprOmissions } from "./DuprOmissions";

const SCORE_TYPES: { value: DuprScoreType; label: string }[] = [
  { value: "SIDEOUT", label: "Side-out" },
  { value: "RALLY", label: "Rally" },
];

function CoverageNote({ includedGames, omittedGames }: DuprCoverage) {
  const gameCount = includedGames.length + omittedGames.length;
  if (gameCount === 0) return <Note message="There are no finished matches to export." />;
  if (omittedGames.length === 0) {
    return (
      <Note tone="green" message={`${formatCount(gameCount, "game")} ready, none left out.`} />
    );
  }
  return (
    <Note
      tone="amber"
      title={`${omittedGames.length} of ${formatCount(gameCount, "game")} left out`}
      message="DUPR needs an ID for all four players."
    />
  );
}

/** Open while mounted. */
export function DuprSheet({ onClose }: { onClose: () => void }) {
  const dispatch = useAppDispatch();
  const sessionId = useSessionId();
  const players = useAppSelector(selectPlayers);
  const pastMatches = useSessionSelector((state) => state.pastMatches);
  const names = usePlayerNames();
  const runShare = usePaidShare("export");
  const [scoreType, setScoreType] = useState<DuprScoreType>("SIDEOUT");
  const [editedId, setEditedId] = useState<PlayerId | null>(null);

  const coverage = useMemo(() => getDuprCoverage(pastMatches, players), [pastMatches, players]);
  const editedPlayer = editedId === null ? undefined : players[editedId];

  const exportFile = async () => {
    await dispatch(exportSession(sessionId, { format: "dupr", scoreType }));
    onClose();
  };

  return (
    <>
      <Sheet
        isOpen
        title="DUPR match file"
        subtitle="A CSV file for your club's match import on DUPR"
        onClose={onClose}
        footer={
          <Button
            label={`Export ${formatCount(coverage.includedGames.length, "game")}`}
            isDisabled={coverage.includedGames.length === 0}
            onPress={() => runShare(exportFile)}
          />
        }
      >
        <SegmentedChoice
          label="Scoring"
          options={SCORE_TYPES}
          value={scoreType}
          onChange={setScoreType}
        />
        <CoverageNote {...coverage} />
        {coverage.omittedGames.length > 0 && (
          <DuprOmissions coverage={coverage} names={names} onAddId={setEditedId} />
        )}
      </Sheet>
      {editedPlayer && <DuprIdSheet player={editedPlayer} onClose={() => setEditedId(null)} />}
    </>
  );
}
