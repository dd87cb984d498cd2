import { readRoster } from "@/engine/roster/reader/readRoster";
import { readPlayers, readSkippedLines } from "@/test/support/rosterLists";

const ANA_AND_BEN = ["Ana Ruiz|3.5|F", "Ben Okafor|4|M"];

test.each([
  ["commas", "Name,Skill,Gender\nAna Ruiz,3.5,F\nBen Okafor,4,M"],
  ["semicolons and decimal commas", "sep=;\nName;Level;Sex\nAna Ruiz;3,5;F\nBen Okafor;4,0;M"],
  ["quoted decimal commas", '"Name", "Skill", "Gender"\n"Ana Ruiz", "3,5", "F"\nBen Okafor,4,M'],
  ["another column order", "M/F\tRating\tPlayer\nw\t3.50\tAna Ruiz\nm\t4.00\tBen Okafor"],
  ["title rows", "Players,,\nJan 14, 2027\n,,\nName,Skill,Gender\nAna Ruiz,3.5,F\nBen Okafor,4,M"],
  [
    "a total across both name columns",
    "Surname,First name,Skill,Sex\nRuiz,Ana,3.5,F\nOkafor,Ben,4,M\nTotal,2,,",
  ],
  ["a footer", "Name,Skill,Sex\nAna Ruiz,3.5,F\nBen Okafor,4,M\nTotal,2,\nExported on Jan 14,,"],
  ["a repeated header", "Name,Skill,Sex\nAna Ruiz,3.5,F\n\nSex,Name,Skill\nM,Ben Okafor,4"],
  [
    "Markdown",
    "| Name | Skill | Sex |\n|---|---|---|\n| Ana Ruiz | 3.5 | F |\n| Ben Okafor | 4 | M |",
  ],
  ["last name first", "last_name,firstName,skillLevel,gender\nRuiz,Ana,3.5,F\nOkafor,Ben,4,M"],
  ["a full name beside its parts", "First,Name,Skill,Sex\nAna,Ana Ruiz,3.5,F\nBen,Ben Okafor,4,M"],
  ["German", "Name;Vorname;Spielstärke;Geschlecht\nRuiz;Ana;3,5;weiblich\nOkafor;Ben;4;männlich"],
  ["French", "Nom;Prénom;Niveau;Sexe\nRuiz;Ana;3,5;F\nOkafor;Ben;4;H"],
  ["Spanish", "Nombre;Apellidos;Nivel;Sexo\nAna;Ruiz;3,5;M\nBen;Okafor;4;H"],
  ["an unknown language", "Jméno;Úroveň;Pohlaví\nAna Ruiz;3,5;F\nBen Okafor;4;M"],
  ["an unknown name header", "Signed up as,Skill,Sex\nAna Ruiz,3.5,F\nBen Okafor,4,M"],
  [
    "form responses",
    "Timestamp,What is your name?,Partner name,Your skill level (2.0-5.0),Gender,Comments\n" +
      '1/14/2027 9:02:11,Ana Ruiz,Dev,3.5 - Intermediate,Female,"Late,\nsorry"\n' +
      "1/14/2027 9:05:40,Ben Okafor,,4.0+,Male,",
  ],
  [
    "club software",
    "Event Name,Member #,Member First Name,Member Last Name,Gender,Pickleball Rating,Paid\n" +
      "Open Play,1041,Ana,Ruiz,Female,3.5,No\nOpen Play,1042,Ben,Okafor,Male,4.0,Yes",
  ],
  ["no header, with a title", "Riverside\t\t\n\nAna Ruiz\t3.5\tF\nBen Okafor\t4\tM"],
  ["a code fence", "```csv\nAna Ruiz,3.5,F\nBen Okafor,4,M\n```"],
  ["no header", "Ana Ruiz,3.5,F\nBen Okafor,4,M"],
  ["no header, with row numbers", "1\tAna\tRuiz\tF\t3,5\n2\tBen\tOkafor\tM\t4"],
  [
    "no header, with other columns",
    "a@example.com;Ana Ruiz;Austin;3.5;F\nb@example.com;Ben Okafor;Waco;4;M",
  ],
])("%s", (_, text) => {
  expect(readPlayers(text)).toEqual(ANA_AND_BEN);
});

test.each([
  ["one column", "Name\nAna\nBen", ["Ana", "Ben"]],
  ["one quoted column", '"Name"\n"Ruiz, Ana"\n"Ben"', ["Ruiz, Ana", "Ben"]],
  ["one column with empty ones", "Name,,\nAna,,\nBen,,", ["Ana", "Ben"]],
  ["one row", "Ana\tRuiz\t3.5", ["Ana Ruiz|3.5"]],
  ["first and last names only", "Ana\tRuiz\nBen\tOkafor", ["Ana Ruiz", "Ben Okafor"]],
  ["a grid of names", "Ana R\tBen O\nDev P\tEli N", ["Ana R", "Ben O", "Dev P", "Eli N"]],
  [
    "a bad value in the first row",
    "Ana\tgood\tF\nBen\t4\tM\nDev\t3\tM",
    ["Ana|F", "Ben|4|M", "Dev|3|M"],
  ],
  ["a header without rows", "First name;Last name;Level", []],
  ["a number beside the skill", "Riverside\n\nAna\t3\t50\nBen\t4\t12", ["Ana|3", "Ben|4"]],
  ["a word before one of two skills", "Ana\tabout 3.5\tF\nBen\t4\tM", ["Ana|3.5|F", "Ben|4|M"]],
  ["no name column", "Skill,Gender\n3.5,F\n4,M", []],
  ["an unquoted decimal comma", "Name,Skill,Sex\nAna,3,5,F\nBen,4,M", ["Ana|3.5|F", "Ben|4|M"]],
  ["a header word in the data", "Ana R,Member,3.5\nBen O,Member,4.0", ["Ana R|3.5", "Ben O|4"]],
  ["a header above bare names", "Name,Skill\nAna\nBen", ["Ana", "Ben"]],
  ["an answer in a sentence", 'Name,Attending?\nAna,"Yes, I am"\nBen,"No, sorry"', ["Ana"]],
  ["skills in words", "Name,Level\nAna,Beginner\nBen,advanced", ["Ana|2", "Ben|4"]],
  ["notes in the name cell", "Name,Skill\n1. Ana (paid) ✅,4\nBen +1,", ["Ana|4", "Ben", "Ben +1"]],
  ["a guest column", "Name,Guests\nAna,2\nBen,0", ["Ana", "Ana +1", "Ana +2", "Ben"]],
  ["a rating beside a skill", "Name,Skill,Rating\nAna,3.5,4.0", ["Ana|3.5|rating 4"]],
  [
    "a precise rating alone",
    "Name,Rating\nAna,3.612\nBen,6.1",
    ["Ana|3.5|rating 3.612", "Ben|rating 6.1"],
  ],
  [
    "a rating export",
    "Full Name,DUPR ID,Singles Rating,Doubles Rating\nAna,0X7K2P,3.1,3.612\nBen,,NR,NR",
    ["Ana|rating 3.612|0X7K2P", "Ben"],
  ],
])("%s", (_, text, expected) => {
  expect(readPlayers(text)).toEqual(expected);
});

test("a status column leaves out those who are not playing", () => {
  const text = "Name,Status\nAna,Registered\nBen,Waitlisted\nDev,Cancelled\nEli,Maybe\nFay,No";
  expect(readSkippedLines(text)).toEqual([
    "1 heading",
    "3 waitlist",
    "4 withdrawn",
    "5 undecided",
    "6 withdrawn",
  ]);
});

test("a heading row opens a waitlist", () => {
  expect(readPlayers("Name,Skill\nAna,3\n,\nWaitlist,\nBen,4")).toEqual(["Ana|3"]);
});

test("line numbers count the line breaks inside cells", () => {
  expect(readSkippedLines('Name,Notes\nAna,"a\nb"\n,late\n#N/A,')).toEqual([
    "1 heading",
    "4 noName",
    "5 noName",
  ]);
});

test("a value out of range is reported and not used", () => {
  const [, player] = readRoster("Name,Skill,DUPR\nAna,35,9.1");
  expect(player.details).toEqual({});
  expect(player.warning).toBe("Skill “35” was not understood. Rating “9.1” was not understood");
});

test("an unclosed quotation mark is refused with its line", () => {
  expect(() => readRoster('Name,Skill\nAna,3\n"Ben,4\nDev,3')).toThrow(/^Line 3 has a quotation/);
});
