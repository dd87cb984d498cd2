import range from "lodash/range";
import { planImport } from "@/engine/roster/importPlan";
import { searchPlayers } from "@/engine/roster/playerSearch";
import { DEFAULT_PROFILE } from "@/engine/roster/profile";
import { readRoster } from "@/engine/roster/reader/readRoster";
import { getDefaultSessionName, planRepeat } from "@/engine/roster/repeatSession";
import { getRosterRows } from "@/engine/roster/rosterRows";
import { selectPlan } from "@/slices/planSlice";
import { createPlayers, deletePlayer } from "@/slices/playerThunks";
import {
  addPlayerByName,
  importPlayers,
  repeatSession,
  savePlayerProfile,
} from "@/slices/rosterThunks";
import { selectPlayers, selectSavedPlayers } from "@/slices/workspaceSelectors";
import { createTestDevice } from "@/test/support/store";

const createProfile = (name, details) => ({ ...DEFAULT_PROFILE, name, ...details });
const createNames = (count) => range(count).map((index) => `P${String(index).padStart(2, "0")}`);

async function createRoster({ plan, saved = [], ...settings } = {}) {
  const device = await createTestDevice({ plan });
  const { dispatch, getState } = device;
  const savedIds = dispatch(createPlayers(saved));
  const sessionId = device.startSession({ players: 0, ...settings });
  const getSavedPlayers = () => selectSavedPlayers(getState());

  function previewList(text, edits = {}) {
    const known = { ...device.getSession(sessionId), savedPlayers: getSavedPlayers() };
    return planImport(readRoster(text), edits, known, selectPlan(getState()));
  }

  return {
    ...device,
    sessionId,
    savedIds,
    getSavedPlayers,
    previewList,
    addPlayer: (name) => dispatch(addPlayerByName(sessionId, createProfile(name))),
    importList(text, status = "checkedIn") {
      const rows = previewList(text).filter(({ isIncluded }) => isIncluded);
      dispatch(importPlayers(sessionId, rows, status));
    },
    getNames: (status, id = sessionId) =>
      getRosterRows(device.getSession(id), selectPlayers(getState()))
        .filter((row) => row.status === status)
        .map(({ name }) => name),
  };
}

describe("equal names", () => {
  test("a name that differs only in case, accents or punctuation is refused", async () => {
    const roster = await createRoster();
    roster.addPlayer("Chloé T.");
    expect(() => roster.addPlayer("chloe t")).toThrow("Another player is called “Chloé T.”");
  });

  test("a saved player's name checks in that player", async () => {
    const roster = await createRoster({ saved: [createProfile("Ana")] });
    roster.addPlayer("ana");
    expect(Object.keys(roster.getSession(roster.sessionId).sessionPlayers)).toEqual(
      roster.savedIds,
    );
  });

  test("a deleted player's name can be used again", async () => {
    const roster = await createRoster({ saved: [createProfile("Ana")] });
    roster.addPlayer("Ana");
    roster.dispatch(deletePlayer(roster.savedIds[0]));
    roster.addPlayer("Ana");
    expect([roster.getNames("checkedIn"), roster.getNames("checkedOut")]).toEqual([["Ana"], []]);
  });

  test("a player cannot be renamed to another saved player's name", async () => {
    const roster = await createRoster({ saved: [createProfile("Ana"), createProfile("Ben")] });
    const thunk = savePlayerProfile(roster.savedIds[0], createProfile("Ben"));
    expect(() => roster.dispatch(thunk)).toThrow("Add an initial");
  });

  test("both rows of a repeated name have an error until one is renamed", async () => {
    const { previewList } = await createRoster();
    const getErrorCount = (edits) =>
      previewList("Mike\nMike", edits).filter((row) => row.nameError).length;
    const [{ key }] = previewList("Mike\nMike");
    expect([getErrorCount({}), getErrorCount({ [key]: { name: "Mike B" } })]).toEqual([2, 0]);
  });

  test("a second Mike on the list is not taken for the Mike who is here", async () => {
    const roster = await createRoster();
    roster.addPlayer("Mike");
    expect(roster.previewList("Mike\nMike")[1].nameError).toMatch("Add an initial");
  });
});

describe("importing", () => {
  test("a saved player keeps the details that the list does not state", async () => {
    const roster = await createRoster({ saved: [createProfile("Chloé", { gender: "F" })] });
    roster.importList("chloe 4.5");
    expect(roster.getSavedPlayers()).toMatchObject([{ name: "Chloé", skill: 4.5, gender: "F" }]);
  });

  test("pasting an updated list adds only the new names", async () => {
    const roster = await createRoster();
    roster.importList("Ana\nBen");
    expect(roster.previewList("Ana\nBen\nDev").map(({ isIncluded }) => isIncluded)).toEqual([
      false,
      false,
      true,
    ]);
  });

  test("an edit stays with its row when a line is added above it", async () => {
    const { previewList } = await createRoster();
    const [{ key }] = previewList("Ben");
    expect(previewList("Ana\nBen", { [key]: { skill: 5 } })[1].profile.skill).toBe(5);
  });

  test.each([
    ["free", null],
    ["pro", 4.12],
  ])("on %s, a rating sets a missing skill and is stored as %s", async (plan, externalRating) => {
    const roster = await createRoster({ plan });
    roster.importList("Name,DUPR\nAna,4.12");
    expect(roster.getSavedPlayers()).toMatchObject([{ skill: 4, externalRating }]);
  });

  test("the free plan checks in the first 20 and saves the rest", async () => {
    const roster = await createRoster();
    expect(() => roster.importList(createNames(23).join("\n"))).toThrow("holds 20 players");
    expect(roster.getNames("checkedIn")).toEqual(createNames(20));
    expect(roster.getSavedPlayers()).toHaveLength(23);
  });

  test("players who are not here yet do not count against the free limit", async () => {
    const roster = await createRoster();
    roster.importList(createNames(23).join("\n"), "checkedOut");
    expect(roster.getNames("checkedOut")).toEqual(createNames(23));
  });
});

describe("repeating a session", () => {
  test("a player who never arrived is added as not here", async () => {
    const roster = await createRoster();
    roster.importList("Ben");
    roster.importList("Dev", "checkedOut");
    const id = await roster.dispatch(repeatSession(roster.sessionId));
    expect([roster.getNames("checkedIn", id), roster.getNames("checkedOut", id)]).toEqual([
      ["Ben"],
      ["Dev"],
    ]);
  });

  test("a deleted player is not added", async () => {
    const roster = await createRoster({ saved: [createProfile("Ana")] });
    roster.importList("Ana\nBen");
    roster.dispatch(deletePlayer(roster.savedIds[0]));
    const id = await roster.dispatch(repeatSession(roster.sessionId));
    expect([roster.getNames("checkedIn", id), roster.getNames("checkedOut", id)]).toEqual([
      ["Ben"],
      [],
    ]);
  });

  test("a paid session is reduced to the free limits", async () => {
    const roster = await createRoster({ plan: "pro", players: 24, courts: 5, matchMinutes: 12 });
    roster.setPlan("free");
    const id = await roster.dispatch(repeatSession(roster.sessionId));
    expect(roster.getSession(id).session.matchMinutes).toBeNull();
    expect(Object.keys(roster.getSession(id).courts)).toHaveLength(2);
    expect(roster.getNames("checkedOut", id)).toHaveLength(4);
  });

  test("a session named after its date gets the new date", async () => {
    const roster = await createRoster();
    const state = roster.getSession(roster.sessionId);
    const session = { ...state.session, name: getDefaultSessionName(state.session.startedAt) };
    const context = { now: new Date(2027, 0, 21).getTime(), plan: "free", players: {} };
    expect(planRepeat({ ...state, session }, context).setup.settings.name).toBe("Thursday, Jan 21");
  });
});

test("a search ignores accents and lists matches at the start of a word first", () => {
  const players = ["Diana", "Ben", "Luz Ána"].map((name) => ({ name }));
  expect(searchPlayers(players, "ana").map(({ name }) => name)).toEqual(["Luz Ána", "Diana"]);
});
