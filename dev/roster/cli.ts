import { readFileSync, statSync } from "node:fs";

import { resolveArgumentPath } from "@/dev/scripts/environment";
import { runScript } from "@/dev/scripts/processes";
import { DEFAULT_PROFILE } from "@/engine/roster/profile";
import { SKIP_REASON_LABELS } from "@/engine/roster/reader/listItem";
import { assertByteCount } from "@/engine/roster/reader/listLimits";
import { decodeRoster, readRoster } from "@/engine/roster/reader/readRoster";

/** Prints the players as JSON on stdout, and the left-out lines and warnings on stderr. */
function printRoster(filePath: string): void {
  assertByteCount(statSync(filePath).size);
  const items = readRoster(decodeRoster(readFileSync(filePath)));
  for (const { lineNumber, text, skipReason, warning } of items) {
    const message = skipReason ? `Left out. ${SKIP_REASON_LABELS[skipReason]}` : warning;
    if (message) console.error(`Line ${lineNumber}: ${message}: ${text}`);
  }
  const players = items
    .filter(({ skipReason }) => skipReason === null)
    .map(({ name, details }) => {
      const { skill, gender, externalRating } = { ...DEFAULT_PROFILE, ...details };
      return { name, skill, gender, externalRating };
    });
  if (players.length === 0) throw new Error("No players found in this list.");
  console.log(JSON.stringify(players, null, 2));
}

runScript(async () => {
  const [fileArgument, ...extraArguments] = process.argv.slice(2);
  if (!fileArgument || extraArguments.length > 0) {
    throw new Error("Usage: npm run -s roster -- FILE");
  }
  printRoster(resolveArgumentPath(fileArgument));
});
