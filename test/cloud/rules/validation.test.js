import { doc, setDoc, Timestamp } from "firebase/firestore";
import set from "lodash/fp/set";
import isPlainObject from "lodash/isPlainObject";
import omit from "lodash/omit";
import { MAX_EXTERNAL_ID_LENGTH, MAX_NAME_LENGTH, SKILL_LEVELS } from "@/engine/roster/profile";
import { MAX_SCORE } from "@/engine/scoring/score";
import { MAX_COURT_LABEL_LENGTH } from "@/engine/session/courts";
import {
  MAX_MATCH_MINUTES,
  MAX_SESSION_NAME_LENGTH,
  MIN_MATCH_MINUTES,
  MODES,
  TARGET_SCORES,
} from "@/engine/session/settings";
import { isAllowed, seedOrganizer, setUpRulesEnvironment } from "../support/rulesEnvironment";

setUpRulesEnvironment();

const TYPES = ["player", "session", "sessionPlayer", "court", "finishedMatch", "partnerLock"];

let owner;
beforeAll(async () => {
  owner = await seedOrganizer("pro");
});

const canWrite = (type, data) => isAllowed(setDoc(doc(owner.firestore, owner.paths[type]), data));

const canSetField = (type, fieldPath, value) =>
  canWrite(type, set(fieldPath, value, owner.documents[type]));

/** `[path, value]` for every field of `data` at any depth. Individual stamps are optional. */
function listFields(data, prefix = "") {
  return Object.entries(data).flatMap(([key, value]) => [
    [prefix + key, value],
    ...(isPlainObject(value) && key !== "stamps" ? listFields(value, `${prefix}${key}.`) : []),
  ]);
}

/** The field paths for which the rules allow the document that `changeField` returns. */
async function findAllowedChanges(type, fields, changeField) {
  const allowedPaths = [];
  for (const [fieldPath, value] of fields) {
    const data = changeField(owner.documents[type], fieldPath, value);
    if (await canWrite(type, data)) allowedPaths.push(fieldPath);
  }
  return allowedPaths;
}

describe.each(TYPES)("a %s", (type) => {
  const getFields = () => listFields(owner.documents[type]);

  test("is allowed when valid", async () => {
    expect(await canWrite(type, owner.documents[type])).toBe(true);
  });

  test("is denied when any field is missing", async () => {
    const removeField = (data, fieldPath) => omit(data, fieldPath);
    expect(await findAllowedChanges(type, getFields(), removeField)).toEqual([]);
  });

  test("is denied when any field has the wrong type", async () => {
    const changeType = (data, fieldPath, value) =>
      set(fieldPath, typeof value === "string" || value === null ? true : "11", data);
    expect(await findAllowedChanges(type, getFields(), changeType)).toEqual([]);
  });

  test("is denied with an unknown field at any depth", async () => {
    const nestedFields = getFields()
      .filter(([fieldPath, value]) => isPlainObject(value) && fieldPath !== "upFirstTurns")
      .map(([fieldPath]) => [`${fieldPath}.unknown`]);
    const addField = (data, fieldPath) => set(fieldPath, "value", data);
    expect(await findAllowedChanges(type, [["unknown"], ...nestedFields], addField)).toEqual([]);
  });
});

describe.each([
  ["player", "name", MAX_NAME_LENGTH],
  ["player", "externalId", MAX_EXTERNAL_ID_LENGTH],
  ["sessionPlayer", "name", MAX_NAME_LENGTH],
  ["session", "name", MAX_SESSION_NAME_LENGTH],
  ["court", "label", MAX_COURT_LABEL_LENGTH],
])("%s.%s", (type, field, maxLength) => {
  test("allows the app's longest value, counted in code points", async () => {
    expect(await canSetField(type, field, "🏓".repeat(maxLength))).toBe(true);
  });

  test("denies one character more", async () => {
    expect(await canSetField(type, field, "a".repeat(maxLength + 1))).toBe(false);
  });
});

test.each([
  ...MODES.map((mode) => ["session", "mode", mode]),
  ...TARGET_SCORES.map((score) => ["session", "targetScore", score]),
  ...SKILL_LEVELS.map((skill) => ["player", "skill", skill]),
  ["session", "matchMinutes", MIN_MATCH_MINUTES],
  ["session", "matchMinutes", MAX_MATCH_MINUTES],
  ["session", "liveMatchIds", []],
  ["session", "liveMatchIds", ["match-1", "match-2"]],
  ["match", "liveScore.scoreA", MAX_SCORE],
  ["match", "teamB", []],
  ["match", "stamps", {}],
])("%s.%s allows %j", async (type, fieldPath, value) => {
  expect(await canSetField(type, fieldPath, value)).toBe(true);
});

test.each([
  ["player", "id", "anotherId"],
  ["player", "name", ""],
  ["player", "skill", 6],
  ["player", "gender", "X"],
  ["player", "externalRating", 8.001],
  ["player", "syncedAt", Timestamp.fromMillis(0)],
  ["session", "mode", "ladder"],
  ["session", "targetScore", 12],
  ["session", "matchMinutes", MIN_MATCH_MINUTES - 1],
  ["session", "matchMinutes", MAX_MATCH_MINUTES + 1],
  ["session", "status", "ended"],
  ["session", "upFirstTurns", { a: "1", b: "1", c: "1", d: "1", e: "1" }],
  ["session", "upFirstTurns", { "a/b": "1" }],
  ["session", "liveMatchIds", null],
  ["session", "liveMatchIds", [1]],
  ["sessionPlayer", "skill", 3.5],
  ["court", "status", "playing"],
  ["court", "stamps.label", 1],
  ["match", "liveScore.scoreA", MAX_SCORE + 1],
  ["match", "liveScore.scoreB", -1],
  ["match", "liveScore.scoreB", 1.5],
  ["match", "teamB", ["cal", "dee", "eli"]],
  ["match", "teamB", [{ id: "cal" }, "dee"]],
  ["match", "teamB", [1, 2]],
  ["match", "status", "finished"],
  ["finishedMatch", "status", "onCourt"],
])("%s.%s denies %j", async (type, fieldPath, value) => {
  expect(await canSetField(type, fieldPath, value)).toBe(false);
});

test("an oversized id in a list is denied", async () => {
  expect(await canSetField("match", "teamB", ["cal", "d".repeat(129)])).toBe(false);
});

test("a waiting list of 2,000 players is allowed", async () => {
  const waitingIds = Array.from({ length: 2000 }, () => crypto.randomUUID());
  expect(await canSetField("session", "waitingIds", waitingIds)).toBe(true);
});
