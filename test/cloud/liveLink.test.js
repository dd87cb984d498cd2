import { FieldValue } from "firebase-admin/firestore";
import { createEmulatorSpectator } from "@/dev/liveLink/emulatorSpectator";
import { startSharedSession } from "@/dev/liveLink/sharedSession";
import { firestore } from "./support/callables";

const PLAYER_NAMES = ["Ana", "Ben", "Cal", "Dev", "Eli", "Fay", "Gus", "Hana", "Ivan"];

let organizer;
let spectator;

beforeEach(async () => {
  organizer = await startSharedSession({ plan: "free", playerNames: PLAYER_NAMES, courtCount: 1 });
  await organizer.waitUntilSynced();
  spectator = await createEmulatorSpectator(organizer.shareCode);
});

afterEach(() => Promise.all([organizer.stop(), spectator.stop()]));

const getSessionRef = () => firestore.doc(`sessions/${organizer.getSessionState().session.id}`);
const getMatchIds = ({ liveMatches }) => Object.keys(liveMatches).sort();
const waitForRemoval = (matchId) =>
  spectator.waitForBoard((board) => !(matchId in board.liveMatches));

/** Finishes the match on court as a release without `liveMatchIds` does, leaving `storedIds`. */
async function finishWithStoredIds(storedIds) {
  const matchId = organizer.getCourtMatch(1).id;
  await firestore
    .batch()
    .update(getSessionRef(), { liveMatchIds: storedIds, updatedAt: Date.now() })
    .update(getSessionRef().collection("matches").doc(matchId), { status: "finished" })
    .commit();
  return matchId;
}

test("the status stays live through a finish", async () => {
  await waitForRemoval(organizer.finishCourt(1));

  expect(new Set(spectator.getUpdates().map(({ status }) => status))).toEqual(new Set(["live"]));
});

test("each finish updates the board once, with exactly the organizer's matches", async () => {
  const expectedIds = [];
  while (expectedIds.length < 3) {
    await waitForRemoval(organizer.finishCourt(1));
    expectedIds.push(getMatchIds(organizer.getSessionState()));
  }

  expect(spectator.getUpdates().map(({ board }) => getMatchIds(board))).toEqual(expectedIds);
});

test("a match that is undone returns to the board", async () => {
  const matchId = organizer.finishCourt(1);
  await waitForRemoval(matchId);

  organizer.dispatchCommand({ type: "undoMatch", matchId });
  await spectator.waitForBoard((board) => matchId in board.liveMatches);

  const { board } = spectator.getUpdates().at(-1);
  expect(getMatchIds(board)).toEqual(getMatchIds(organizer.getSessionState()));
});

test("a finish arrives, still live, in a session that has no liveMatchIds", async () => {
  await waitForRemoval(await finishWithStoredIds(FieldValue.delete()));

  expect(spectator.getUpdates().map(({ status }) => status)).toEqual(["live"]);
});

test("the matches listener overrides outdated liveMatchIds", async () => {
  const outdatedIds = getMatchIds(organizer.getSessionState());

  const matchId = await finishWithStoredIds(outdatedIds);
  await waitForRemoval(matchId);

  const { board } = spectator.getUpdates().at(-1);
  expect(getMatchIds(board)).toEqual(outdatedIds.filter((id) => id !== matchId));
});
