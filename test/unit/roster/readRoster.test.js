import { readFileSync } from "node:fs";
import { join } from "node:path";
import * as fc from "fast-check";
import range from "lodash/range";
import { DEFAULT_PROFILE, profileSchema } from "@/engine/roster/profile";
import { parseInput } from "@/engine/parseInput";
import { decodeRoster, readRoster } from "@/engine/roster/reader/readRoster";
import expectedPlayers from "@/test/fixtures/rosters/expected.json";
import { readPlayers, readSkippedLines } from "@/test/support/rosterLists";

test.each(Object.entries(expectedPlayers))("reads the sample %s", (fileName, expected) => {
  const bytes = readFileSync(join(__dirname, "../../fixtures/rosters", fileName));
  const players = readRoster(decodeRoster(bytes))
    .filter(({ skipReason }) => skipReason === null)
    .map(({ name, details }) => ({ ...DEFAULT_PROFILE, name, ...details }));
  expect(players).toMatchObject(expected);
});

describe("names that look like something else", () => {
  const names = `Zoe|May|April|June Park|August|Court|Margaret Court|Court B|Sunday|Sunday Adeyemi
    |Will Day|Will|Jan|Mar|Sun Li|So Young|An|He Wei|Do Van Minh|To Lan|Can|Nguyễn Thế Anh|Man Ho
    |Christopher Guest|Johnny Cash|Lucy Ball|Tom Waits|Lee Child|O'Neil|D’Arcy|J.R.|A. Ruiz|Mike F
    |Ana M.|Mary-Jane St. John|Ken Lee Jr.|Ken Lee, Jr.|Ruiz, Ana|van der Berg|María de los Ángeles
    |Bob "Ace" Smith|Malcolm X|Mike 2|Dev's guest|Guest of Dev|DJ|Max|Max Power|Pat|Bill|Mark|Nan|Na
    |Till Weber|Grace Im|Tai Ok|Domingo Ruiz|Łukasz Żak|Иван Петров|محمد علي|علی\u200cرضا|דוד כהן|王伟|さくら|김민준|น้ำฝน|प्रिया शर्मा`
    .split("|")
    .map((name) => name.trim());

  test.each([
    ["an unmarked list", names.join("\n")],
    ["a numbered list", names.map((name, index) => `${index + 1}. ${name}`).join("\n")],
    ["a bulleted list", names.map((name) => `- ${name}`).join("\n")],
    [
      "a table",
      ["Name,Notes", ...names.map((name) => `"${name.replaceAll('"', '""')}",`)].join("\n"),
    ],
  ])("survive in %s", (_, text) => {
    expect(readPlayers(text)).toEqual(names);
  });

  test("survive beside a skill", () => {
    expect(readPlayers(names.map((name) => `${name} 3.5`).join("\n"))).toEqual(
      names.map((name) => `${name}|3.5`),
    );
  });

  test("survive on the first line, except for a bare weekday", () => {
    const lostNames = names.filter((name) => readPlayers(`${name}\nBen\nDev`)[0] !== name);
    expect(lostNames).toEqual(["Sunday"]);
  });
});

test("invisible characters and line endings make no difference", () => {
  const text = "\ufeff\u202aAna\u00a0 Ruiz\u202c \r\nChloe\u0301\u200b\rDev\u00ad\u2028Eli";
  expect(readPlayers(text)).toEqual(["Ana Ruiz", "Chloé", "Dev", "Eli"]);
});

test("a name over 30 characters is left out, not shortened", () => {
  expect(readSkippedLines(`Ana\n${"N".repeat(31)}\n${"N".repeat(30)}`)).toEqual(["2 nameTooLong"]);
});

describe("limits", () => {
  const createList = (count) => range(count).map((index) => `Player ${index + 1}`);

  test("2,000 players are read", () => {
    expect(readPlayers(createList(2000).join("\n"))).toEqual(createList(2000));
  });

  test.each([
    ["2,001 lines", createList(2001).join("\n")],
    ["2,001 names on one line", createList(2001).join(", ")],
    ["50,000 lines", createList(50_000).join("\n")],
  ])("%s are refused", (_, text) => {
    expect(() => readRoster(text)).toThrow("2,000 players");
  });

  test("the size limit counts bytes", () => {
    expect(() => readRoster("é".repeat(600_000))).toThrow("over 1 MB");
  });

  test.each([
    ["Latin-1", Buffer.from("Chloé Tran", "latin1")],
    ["UTF-16", Buffer.from("\ufeffAna", "utf16le")],
    ["UTF-16 without a byte order mark", Buffer.from("Ana", "utf16le")],
  ])("%s is refused", (_, bytes) => {
    expect(() => readRoster(decodeRoster(bytes))).toThrow("not UTF-8");
  });
});

describe("any text", () => {
  const token = fc.constantFrom(
    ..."Ana|Ben Okafor|Name|Skill|Waitlist|paid|F|1.|3.5|9,9|+1|7pm|王|✅".split("|"),
    ..." \n\n\t,;:-*~()",
  );
  const anyText = fc.array(token, { maxLength: 40, size: "max" }).map((tokens) => tokens.join(""));

  test("gives only valid players", () => {
    fc.assert(
      fc.property(anyText, (text) => {
        for (const { name, details } of readRoster(text).filter((item) => !item.skipReason)) {
          const profile = { ...DEFAULT_PROFILE, name, ...details };
          expect(parseInput(profileSchema, profile)).toEqual(profile);
        }
      }),
      { seed: 7, numRuns: 500 },
    );
  });

  test("loses no line silently", () => {
    fc.assert(
      fc.property(anyText, (text) => {
        const expected = text
          .split("\n")
          .flatMap((line, index) => (/[\p{L}\d]/u.test(line) ? [index + 1] : []));
        const lineNumbers = readRoster(text).map(({ lineNumber }) => lineNumber);
        expect(lineNumbers).toEqual(expect.arrayContaining(expected));
      }),
      { seed: 7, numRuns: 500 },
    );
  });
});
