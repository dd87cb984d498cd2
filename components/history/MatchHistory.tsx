import { useMemo, useState } from "react";

import { NoResults } from "@/components/stats/NoResults";
import { ResultsList } from "@/components/stats/ResultsList";
import { Button } from "@/components/ui/Button";
import { getUndoableMatch } from "@/engine/records/history";
import { getDisplayNames } from "@/engine/roster/displayNames";
import { findMatchCourt } from "@/engine/session/courts";
import { getMatchHistory, type HistoryEntry } from "@/engine/stats/matchHistory";
import { useFocusedSessionSelector } from "@/hooks/useFocusedSessionSelector";
import { useUndoLast } from "@/hooks/useUndoLast";
import type { MatchId } from "@/types/records";

import { HistoryCard } from "./HistoryCard";
import { ResultSheets } from "./ResultSheets";

export function MatchHistory() {
  const pastMatches = useFocusedSessionSelector((state) => state.pastMatches);
  const sessionPlayers = useFocusedSessionSelector((state) => state.sessionPlayers);
  const courts = useFocusedSessionSelector((state) => state.courts);
  const isEnded = useFocusedSessionSelector((state) => state.session.endedAt !== null);
  const { canUndo, undoLast } = useUndoLast();
  const [selectedId, setSelectedId] = useState<MatchId | null>(null);

  const entries = useMemo(() => getMatchHistory(pastMatches), [pastMatches]);
  const names = getDisplayNames(sessionPlayers);
  const undoableId = isEnded ? undefined : getUndoableMatch(pastMatches)?.id;
  const selectedEntry = entries.find(
    ({ match }) => match.id === selectedId && !match.result.isStruck,
  );
  // Another device can undo the selected match. Its next finish must not reopen the sheet.
  if (selectedId !== null && !selectedEntry) setSelectedId(null);

  if (entries.length === 0) {
    return <NoResults icon="time" tone="amber" hint="Each result is listed here, latest first." />;
  }

  const renderEntry = ({ item: entry }: { item: HistoryEntry }) => (
    <HistoryCard
      {...entry}
      names={names}
      courtLabel={findMatchCourt(courts, entry.match)?.label}
      onSelect={setSelectedId}
      action={
        entry.match.id === undoableId && (
          <Button
            label="Undo"
            icon="arrow-undo"
            variant="tonal"
            tone="amber"
            isCompact
            isDisabled={!canUndo}
            onPress={undoLast}
          />
        )
      }
    />
  );

  return (
    <>
      <ResultsList
        data={entries}
        keyExtractor={(entry) => entry.match.id}
        renderItem={renderEntry}
      />
      {selectedEntry && (
        <ResultSheets entry={selectedEntry} names={names} onClose={() => setSelectedId(null)} />
      )}
    </>
  );
}
