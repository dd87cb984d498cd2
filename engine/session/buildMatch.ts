import { sha256 } from "js-sha256";
import { getChainMatches } from "@/engine/records/history";
import { getChainId, isRotationCard } from "@/engine/records/match";
import { createRecord, updateRecord } from "@/engine/records/writeRecord";
import type { Lineup, Match, MatchId, Placement, Score, Stamp } from "@/types/records";
import type { SessionState } from "@/types/session";
import { updatePlacement } from "./placement";

const HASH_LENGTH = 16;
const ZERO_SCORE: Score = { scoreA: 0, scoreB: 0 };

interface MatchDraft extends Lineup, Partial<Pick<Match, "fixture" | "originalId" | "liveScore">> {
  placement: Placement;
}

function isMatchIdTaken(state: SessionState, matchId: MatchId): boolean {
  return (
    getChainMatches(state.pastMatches, matchId).length > 0 ||
    Object.values(state.liveMatches).some(
      (match) => getChainId(match) === matchId && !isRotationCard(match),
    )
  );
}

/**
 * Hashes the fields that never change and appends how often these teams have met. Two devices
 * that build the same match therefore write one record, and its result is counted once.
 */
function createMatchId(state: SessionState, draft: MatchDraft): MatchId {
  const { teamA, teamB, fixture, originalId } = draft;
  const fixtureKey = fixture && [fixture.bracketId, fixture.round, fixture.teamIndexes];
  const content = JSON.stringify([state.session.id, teamA, teamB, fixtureKey, originalId]);
  const hash = sha256(content).slice(0, HASH_LENGTH);
  let occurrence = 1;
  while (isMatchIdTaken(state, `${hash}-${occurrence}`)) occurrence += 1;
  return `${hash}-${occurrence}`;
}

/** Returns the record for `draft`: an update of the card or tombstone with its id, or a new one. */
export function buildMatch(state: SessionState, draft: MatchDraft, stamp: Stamp): Match {
  const { teamA, teamB, selection, placement, liveScore = ZERO_SCORE } = draft;
  const id = createMatchId(state, draft);
  const match: Match = state.liveMatches[id] ??
    state.discardedMatches[id] ?? {
      ...createRecord(id, { selection, placement }, stamp),
      teamA,
      teamB,
      fixture: draft.fixture ?? null,
      originalId: draft.originalId ?? null,
      startCount: placement.state === "onCourt" ? 1 : 0,
      // Unstamped, so that building a match never overrides another device's score or result.
      liveScore: ZERO_SCORE,
      result: null,
    };
  return updatePlacement(updateRecord(match, { selection, liveScore }, stamp), placement, stamp);
}
