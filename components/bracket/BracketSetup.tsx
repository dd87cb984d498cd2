import { useDeferredValue, useMemo, useState } from "react";
import { Button } from "@/components/ui/Button";
import { Header } from "@/components/ui/Header";
import { Note } from "@/components/ui/Note";
import { Screen } from "@/components/ui/Screen";
import { SegmentedChoice } from "@/components/ui/SegmentedChoice";
import { Text } from "@/components/ui/Text";
import {
  createBracket,
  MAX_BRACKET_TEAMS,
  MIN_BRACKET_TEAMS,
} from "@/engine/bracket/createBracket";
import { deriveBracketProgress } from "@/engine/bracket/progress";
import { seedTeams, type SeedingOptions } from "@/engine/bracket/seeding";
import { getMatchesOnCourt } from "@/engine/session/queue";
import { useCommand } from "@/hooks/useCommand";
import { usePaidAction } from "@/hooks/usePaidAction";
import { useAppSelector, useSessionSelector } from "@/hooks/useStore";
import { selectPlan } from "@/slices/planSlice";
import { selectPlayers } from "@/slices/workspaceSelectors";
import type { BracketFormat } from "@/types/records";
import { formatCount } from "@/utils/formatCount";
import { FORMAT_LABELS } from "./bracketText";
import { BracketView } from "./BracketView";
import { ContentColumn } from "./ContentColumn";

const FORMAT_OPTIONS = (["singleElimination", "roundRobin"] as const).map((value) => ({
  value,
  label: FORMAT_LABELS[value],
}));
const ENTRANT_OPTIONS = [
  { value: "checkedIn", label: "Checked-in players" },
  { value: "lockedPairs", label: "Locked pairs" },
] as const;
const SEED_OPTIONS = [
  { value: "rating", label: "Rating" },
  { value: "standings", label: "Tonight's standings" },
] as const;

function getTeamCountProblem(
  teamCount: number,
  entrants: SeedingOptions["entrants"],
): string | null {
  if (teamCount > MAX_BRACKET_TEAMS) {
    return `A bracket takes up to ${MAX_BRACKET_TEAMS} teams. Lock the pairs who enter, then choose Locked pairs.`;
  }
  if (teamCount >= MIN_BRACKET_TEAMS) return null;
  return entrants === "lockedPairs"
    ? "Lock at least two checked-in pairs on the roster first."
    : "Check in at least four players first.";
}

export function BracketSetup() {
  const runCommand = useCommand();
  const { isAllowed } = usePaidAction("brackets");
  const state = useSessionSelector((sessionState) => sessionState);
  const players = useAppSelector(selectPlayers);
  const plan = useAppSelector(selectPlan);
  const [format, setFormat] = useState<BracketFormat>("singleElimination");
  const [entrants, setEntrants] = useState<SeedingOptions["entrants"]>("checkedIn");
  const [seedBy, setSeedBy] = useState<SeedingOptions["seedBy"]>("rating");

  const { teams, unpairedId } = useMemo(
    () => seedTeams(state, { entrants, seedBy }, { players, plan }),
    [state, entrants, seedBy, players, plan],
  );
  const problem = getTeamCountProblem(teams.length, entrants);
  const preview = useMemo(
    () => (problem ? null : deriveBracketProgress(state, createBracket("preview", format, teams))),
    [problem, state, format, teams],
  );
  // A choice is shown as selected at once, and a large draw follows in a background render.
  const deferredPreview = useDeferredValue(preview);

  return (
    <Screen
      isFullWidth
      header={<Header title="Bracket Tools" />}
      footer={
        <Button
          label="Start bracket"
          icon="trophy"
          isDisabled={!preview}
          hasPaidMark={!isAllowed}
          onPress={() => runCommand({ type: "startBracket", format, teams })}
        />
      }
    >
      <ContentColumn>
        <SegmentedChoice
          label="Format"
          options={FORMAT_OPTIONS}
          value={format}
          onChange={setFormat}
        />
        <SegmentedChoice
          label="Teams from"
          options={ENTRANT_OPTIONS}
          value={entrants}
          onChange={setEntrants}
          hint={
            entrants === "checkedIn"
              ? "Locked pairs stay together. The rest are paired evenly."
              : "Everyone else carries on with open play."
          }
        />
        <SegmentedChoice
          label="Seed by"
          options={SEED_OPTIONS}
          value={seedBy}
          onChange={setSeedBy}
        />
        {problem !== null && <Note tone="amber" message={problem} />}
        {preview && unpairedId !== null && (
          <Note
            tone="amber"
            message={`${state.sessionPlayers[unpairedId]?.name} checked in last and has no partner, so stays in open play.`}
          />
        )}
        {preview && getMatchesOnCourt(state).length > 0 && (
          <Note message="Games in play finish first. A game that has only just been called is replaced by a bracket match." />
        )}
        {preview && (
          <Text role="heading" aria-level={2} variant="section">
            {`Preview: ${formatCount(teams.length, "team")}, ${formatCount(preview.openFixtures.length, "match", "matches")}`}
          </Text>
        )}
      </ContentColumn>
      {deferredPreview && <BracketView progress={deferredPreview} isPreview />}
    </Screen>
  );
}
