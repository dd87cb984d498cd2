import { readRoster } from "@/engine/roster/reader/readRoster";

/** Formats each player as the name followed by the stated details, such as "Ana Ruiz|3.5|F". */
export function readPlayers(text) {
  return readRoster(text)
    .filter(({ skipReason }) => skipReason === null)
    .map(({ name, details: { skill, gender, externalRating, externalId } }) =>
      [name, skill, gender, externalRating && `rating ${externalRating}`, externalId]
        .filter(Boolean)
        .join("|"),
    );
}

/** Formats each left-out line as "lineNumber reason". */
export function readSkippedLines(text) {
  return readRoster(text)
    .filter(({ skipReason }) => skipReason !== null)
    .map(({ lineNumber, skipReason }) => `${lineNumber} ${skipReason}`);
}
