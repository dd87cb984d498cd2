import { readPlayers, readSkippedLines } from "@/test/support/rosterLists";

const testLists = (cases) =>
  test.each(cases)("%s", (_, text, expected) => expect(readPlayers(text)).toEqual(expected));

describe("list markers", () => {
  test.each([
    ["1. ", "2. "],
    ["1.", "2."],
    ["1) ", "2) "],
    ["(1) ", "(2) "],
    ["1 - ", "2 – "],
    ["1: ", "2: "],
    ["1.- ", "2.- "],
    ["01 ", "02 "],
    ["1", "2"],
    ["#1 ", "#2 "],
    ["*1.* ", "*2.* "],
    ["1.\t", "2.\t"],
    ["a) ", "b. "],
    ["1️⃣ ", "🔟 "],
    ["①", "②"],
    ["１．", "２、"],
    ["١- ", "٢- "],
    ["- ", "-"],
    ["* ", "+ "],
    ["•\t", "◦ "],
    ["- [x] ", "- [ ] "],
    ["> 1. ", "> 2. "],
    ["🏓 ", "👩🏽‍🦱"],
    ["✔️ ", "➡️ "],
    ["@", "@\u2068~"],
    ["1.\u2060 \u2060", "\u200e2.\u00a0"],
  ])("%j and %j are removed", (first, second) => {
    expect(readPlayers(`${first}Ana Ruiz\n${second}Ben`)).toEqual(["Ana Ruiz", "Ben"]);
  });
});

describe.each([
  ["numbered", (entry) => `1. ${entry}\n2. Zoe`],
  ["unmarked", (entry) => `${entry}\nZoe`],
])("a %s entry", (_, createList) => {
  test.each([
    ["Ana 3.5", "Ana|3.5"],
    ["Ana 3,5", "Ana|3.5"],
    ["Ana-4.0", "Ana|4"],
    ["Ana (4)", "Ana|4"],
    ["Ana: 3.5+", "Ana|3.5"],
    ["Ana 3.5-4.0", "Ana|3.5"],
    ["Ana 3.7", "Ana|3.5"],
    ["3.5 Ana", "Ana|3.5"],
    ["Ana (beginner)", "Ana|2"],
    ["Ana 3.5 F", "Ana|3.5|F"],
    ["Ana, 3.5, f", "Ana|3.5|F"],
    ["Ana (F, 3.5)", "Ana|3.5|F"],
    ["Ana / female / 3.5", "Ana|3.5|F"],
    ["Ana DUPR 4.12", "Ana|rating 4.12"],
    ["Ana 3.5 (DUPR: 3.9)", "Ana|3.5|rating 3.9"],
    ["Ana (4.1 dupr)", "Ana|rating 4.1"],
    ["Ana 3.612", "Ana|3.5|rating 3.612"],
    ["Ana Ruiz F 3.5", "Ana Ruiz|3.5|F"],
    ["Mike F 3.5", "Mike F|3.5"],
    ["Ana, 3,5", "Ana|3.5"],
    ["Ana lvl 4", "Ana|4"],
    ["Ana 💰 ask Sam", "Ana"],
    ["Ana paid", "Ana"],
    ["Ana - PAID $5.00", "Ana"],
    ["Ana (arrives 5.30)", "Ana"],
    ["Ana - leaving at 8:30pm", "Ana"],
    ["Ana (out by 9)", "Ana"],
    ["Ana (2 games only)", "Ana"],
    ["Ana will be late", "Ana"],
    ["Ana, running late", "Ana"],
    ["Ana - bringing balls and a net", "Ana"],
    ["Ana [new]", "Ana"],
    ["Ana (sub for Ben)", "Ana"],
    ["Ana (from waitlist)", "Ana"],
    ["Ana?", "Ana"],
    ["Ana.", "Ana"],
    ["Ana +1 (555) 010-2233", "Ana"],
    ["Ana 555.010.2233", "Ana"],
    ["Ana <ana@example.com>", "Ana"],
    ["Robert (Bob) Smith", "Robert Smith"],
    ["Mike (B)", "Mike B"],
    ["Ana +1", "Ana", "Ana +1"],
    ["Ana 4.0 (+2, paid)", "Ana|4", "Ana +1", "Ana +2"],
    ["Ana plus one", "Ana", "Ana +1"],
    ["Ana + guest", "Ana", "Ana +1"],
    ["Ana and husband", "Ana", "Ana +1"],
    ["Ana x2", "Ana", "Ana +1"],
    ["Ana & Ben", "Ana", "Ben"],
    ["Ana 3.5 / Ben 4.0", "Ana|3.5", "Ben|4"],
    ["~Ana~"],
    ["Ana ❌"],
    ["Ana - out"],
    ["Ana OUT"],
    ["Ana (can’t make it)"],
    ["Ana cancelled"],
    ["Ana (waitlist)"],
  ])("%s", (entry, ...expected) => {
    expect(readPlayers(createList(entry))).toEqual([...expected, "Zoe"]);
  });
});

describe("several names on a line", () => {
  testLists([
    ["commas and a conjunction", "Ana, Ben, and Chloé", ["Ana", "Ben", "Chloé"]],
    ["two names alone", "Ana, Ben", ["Ana", "Ben"]],
    ["lower case", "ana,ben,will", ["ana", "ben", "will"]],
    ["with levels", "Ana 3.5, Ben 4.0, Dev", ["Ana|3.5", "Ben|4", "Dev"]],
    ["wrapped over lines", "Ana, Ben, Chloé,\nDev, Eli", ["Ana", "Ben", "Chloé", "Dev", "Eli"]],
    ["numbered", "1. Ana 2. Ben 3.5 3. Chloé", ["Ana", "Ben|3.5", "Chloé"]],
    ["after a label", "Tonight at 7:30: Ana, Ben\nWaitlist: Eli, Fay", ["Ana", "Ben"]],
    ["by court", "Court 1: Ana & Ben vs Chloé & Dev", ["Ana", "Ben", "Chloé", "Dev"]],
    ["mail recipients", "Ana Ruiz <a@example.com>; Ben <b@example.com>", ["Ana Ruiz", "Ben"]],
    ["ideographic commas", "王伟、李娜，张敏", ["王伟", "李娜", "张敏"]],
  ]);
});

describe("an ending that could be part of the name", () => {
  testLists([
    ["is a gender when everyone has one", "Ana F\nBen M\nDev M", ["Ana|F", "Ben|M", "Dev|M"]],
    ["is an initial beside other initials", "Ana F\nBen M\nDev P", ["Ana F", "Ben M", "Dev P"]],
    ["is an initial between namesakes", "Mike F\nMike M", ["Mike F", "Mike M"]],
    ["is a skill beside other skills", "Ana 3.5 F\nBen 3 M", ["Ana|3.5|F", "Ben|3|M"]],
    ["is a number between namesakes", "Player 1\nPlayer 2", ["Player 1", "Player 2"]],
  ]);
});

describe("sections", () => {
  test.each([
    "*Waitlist*",
    "WAIT LIST:",
    "Waiting list (2)",
    "⏳ Reserves",
    "--- Standby ---",
    "Subs/alternates",
    "FULL, waitlist below",
    "Lista de espera",
    "Liste d’attente :",
    "候补：",
    "Out:",
    "Can't make it",
    "Maybe",
  ])("names under %j are left out", (heading) => {
    expect(readPlayers(`1. Ana\n2. Ben\n${heading}\n1. Eli\nFay`)).toEqual(["Ana", "Ben"]);
    expect(readPlayers(`Ana\nBen\n\n${heading}\nEli`)).toEqual(["Ana", "Ben"]);
  });

  testLists([
    [
      "a rule about the waitlist does not open it",
      "Max 16, then waitlist\nAna\nBen",
      ["Ana", "Ben"],
    ],
    [
      "a later heading ends the waitlist",
      "Waitlist\nEli\n\nConfirmed (2)\nAna\nBen",
      ["Ana", "Ben"],
    ],
    ["headings give a gender", "Ladies:\n1. Ana\nMen:\n1. Ben", ["Ana|F", "Ben|M"]],
    ["a waitlist split by gender", "Ana\nWaitlist\nMen:\nEli\nWomen:\nFay", ["Ana"]],
    ["a waitlist for each gender", "Men\nBen\nWaitlist\nEli\nWomen\nAna", ["Ben|M", "Ana|F"]],
    ["a guest on their own line", "1. Dev\n2. Dev +1\n3. Dev +2", ["Dev", "Dev +1", "Dev +2"]],
  ]);
});

describe("whole messages", () => {
  const announcement = `🏓 *RIVERSIDE PICKLEBALL* 🏓
Thursday 14 January, 7–9:30 PM
📍 Lakeview Park
12 Mill Road
Host: Sam Green
- $5 each
- Bring water

1. Ana Ruiz
2. ~Ben Okafor~
3. Chloé Tran
4. (open)
5.
Dev Patel

See you there!
Sam`;

  test("each left-out line has its reason", () => {
    expect(readSkippedLines(announcement)).toEqual([
      "1 heading",
      "2 heading",
      "3 heading",
      "4 note",
      "5 note",
      "6 outsideList",
      "7 note",
      "10 withdrawn",
      "12 note",
      "13 noName",
      "16 note",
      "17 outsideList",
    ]);
  });

  testLists([
    ["an announcement around the list", announcement, ["Ana Ruiz", "Chloé Tran", "Dev Patel"]],
    [
      "titles above unmarked names",
      "Hi all!\nSunday\nMay 5\n7-10pm\n4 courts\n3.0-3.5 level\nWho's in?\nhttps://example.com/a/b\nAna\nBen\n2 spots left\nThanks, Sam",
      ["Ana", "Ben"],
    ],
    [
      "a header above aligned columns",
      "Name    Skill  Gender\nAna Ruiz  3.5  F",
      ["Ana Ruiz|3.5|F"],
    ],
    [
      "only the last copy of a list that was sent again",
      "[1/14/27, 9:02\u202fAM] Sam: Tonight\n1. Ana\n2. Ben\n[1/14/27, 9:10 AM] Dev: Tonight\n1. Ana\n2. Dev",
      ["Ana", "Dev"],
    ],
    [
      "replies name their senders",
      "14/01/2027, 09:02 - Ana Ruiz: I’m in\n14/01/2027, 09:03 - Ben: +1\n14/01/2027, 09:04 - Dev: me +1\n14/01/2027, 09:05 - Eli: what time?\n14/01/2027, 09:06 - Fay: Nice\n14/01/2027, 10:00 - Ben: Sorry, can't make it",
      ["Ana Ruiz", "Dev", "Dev +1"],
    ],
    [
      "Spanish",
      "Jueves 19:00\nTraigan pelotas por favor\n\nJosé María\nMaría de la Cruz 3,5\n\nSuplentes\nIñaki",
      ["José María", "María de la Cruz|3.5"],
    ],
    [
      "Chinese",
      "#接龙\n周四匹克球\n\n1. 王伟\n2. 李娜（3.5）\n3. 张敏+1",
      ["王伟", "李娜|3.5", "张敏", "张敏 +1"],
    ],
    ["a venue among notes", "Open play\nRiverside Park\n9am to noon\n\nAna\nBen", ["Ana", "Ben"]],
    ["a name directly under notes", "Open play\n9am\nAna\n\nBen", ["Ana", "Ben"]],
    ["a title above one column", "Autumn Series\n\nName\nAna\nBen", ["Ana", "Ben"]],
    ["an event page", "Going (2)\nAna\nHost\nBen\nCan't Go (1)\nEli", ["Ana", "Ben"]],
    ["a sentence of names", "Hi all, tonight we have Ana, Ben and Dev", ["Ana", "Ben", "Dev"]],
    ["a label before things", "Snacks: chips, fruit\nAna\nBen", ["Ana", "Ben"]],
    ["a second time slot", "1. Ana\nWaitlist\n1. Eli\n8pm session\n1. Dev", ["Ana", "Dev"]],
    ["a divider after empty numbers", "1. Ana\n2.\nFull, waitlist below\n3. Eli", ["Ana"]],
    ["names in bold", "*Ana*\n*Ben*\n*Dev*", ["Ana", "Ben", "Dev"]],
  ]);
});
