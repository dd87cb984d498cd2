import { randomUUID } from "node:crypto";
import { HOUR_MS } from "@/utils/time";

const TIME = Date.UTC(2027, 0, 8, 18);
const STAMP = "0mxo4k2a1-device";

/** Valid documents of each type. `syncedAt` is omitted, because each SDK has its own sentinel. */
export function buildDocuments(ownerId, sessionId = randomUUID()) {
  const common = { ownerId, revision: 1 };
  const match = {
    ...common,
    id: "match",
    stamps: { placement: STAMP, liveScore: STAMP },
    teamA: ["ana", "ben"],
    teamB: ["cal", "dee"],
    selection: { reason: "queueOrder", fallback: null, skippedIds: [], round: null },
    fixture: null,
    originalId: null,
    placement: {
      state: "onCourt",
      courtId: "court",
      queuePos: null,
      isReturned: false,
      startedAt: TIME,
      endsAt: null,
      startedByMatchId: null,
    },
    startCount: 1,
    liveScore: { scoreA: 3, scoreB: 2 },
    result: null,
    status: "onCourt",
  };

  return {
    head: common,
    match,
    // Every optional field is set, which makes it the most expensive document to validate.
    finishedMatch: {
      ...match,
      id: "finishedMatch",
      selection: { reason: "manual", fallback: "mergedTiers", skippedIds: ["eli"], round: 2 },
      fixture: { bracketId: "bracket", round: 1, index: 0, teamIndexes: [0, 1] },
      originalId: "original",
      placement: {
        ...match.placement,
        queuePos: 0,
        endsAt: TIME + HOUR_MS,
        startedByMatchId: "previous",
      },
      result: {
        scoreA: 11,
        scoreB: 7,
        finishedAt: TIME,
        finishStamp: STAMP,
        isStruck: false,
        calledIds: ["eli", "fay"],
      },
      status: "finished",
    },
    player: {
      ownerId,
      id: randomUUID(),
      stamps: { name: STAMP },
      name: "Ana",
      skill: 3.5,
      gender: "F",
      externalRating: 4.125,
      externalId: "AB12CD",
      createdAt: TIME,
      deletedAt: null,
    },
    session: {
      ...common,
      id: sessionId,
      stamps: { name: STAMP },
      name: "Friday night",
      mode: "smart",
      targetScore: 11,
      matchMinutes: null,
      winBy: 2,
      shareCode: "K7M2P01X",
      startedAt: TIME,
      playStartedAt: TIME,
      isLastGames: false,
      endedAt: null,
      bracket: {
        id: "bracket",
        format: "singleElimination",
        teams: [
          { playerIds: ["ana", "ben"], isWithdrawn: false },
          { playerIds: ["cal", "dee"], isWithdrawn: false },
        ],
      },
      status: "active",
      updatedAt: TIME,
      waitingIds: ["eli"],
      typicalGameMs: 720_000,
      upFirstId: null,
      upFirstTurns: {},
    },
    sessionPlayer: {
      ...common,
      id: "ana",
      stamps: { name: STAMP, attendance: STAMP },
      name: "Ana",
      attendance: {
        status: "checkedIn",
        joinedAt: TIME,
        joinStamp: STAMP,
        joinIndex: 0,
        earlierJoinTimes: [],
        gamesCredit: 0,
      },
    },
    court: {
      ...common,
      id: "court",
      stamps: { label: STAMP },
      label: "Court 1",
      order: 1,
      status: "open",
    },
    partnerLock: {
      ...common,
      id: "lock",
      stamps: { deletedAt: STAMP },
      playerAId: "ana",
      playerBId: "ben",
      deletedAt: null,
    },
  };
}

/** The path of each document from `buildDocuments`, under the same keys. */
export function getPaths(documents) {
  const session = `sessions/${documents.session.id}`;
  return {
    session,
    player: `players/${documents.player.id}`,
    head: `${session}/sync/head`,
    sessionPlayer: `${session}/sessionPlayers/${documents.sessionPlayer.id}`,
    court: `${session}/courts/${documents.court.id}`,
    match: `${session}/matches/${documents.match.id}`,
    finishedMatch: `${session}/matches/${documents.finishedMatch.id}`,
    partnerLock: `${session}/partnerLocks/${documents.partnerLock.id}`,
  };
}
