import { readFileSync } from "node:fs";
import * as v from "valibot";

import { resolveArgumentPath } from "@/dev/scripts/environment";
import { runScript } from "@/dev/scripts/processes";
import { nightSchema, type Night } from "./night";
import { playNight } from "./playNight";

function readNights(path: string | undefined): Night[] {
  if (!path) throw new Error("Usage: npm run -s simulate -- NIGHTS.json");
  const text = readFileSync(resolveArgumentPath(path), "utf8");
  const result = v.safeParse(v.array(nightSchema), JSON.parse(text), { abortEarly: true });
  if (!result.success) throw new Error(`${path} is invalid:\n${v.summarize(result.issues)}`);
  return result.output;
}

runScript(async () => {
  console.log(JSON.stringify(readNights(process.argv[2]).map((night) => playNight(night))));
});
