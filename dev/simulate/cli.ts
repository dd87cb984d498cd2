import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import * as v from "valibot";

import { nightSchema, type Night } from "./night";
import { playNight } from "./playNight";

function readNights(path: string | undefined): Night[] {
  if (!path) throw new Error("Usage: npm run -s simulate -- NIGHTS.json");
  // npm runs scripts in the project root, and records the caller's directory in INIT_CWD.
  const text = readFileSync(resolve(process.env.INIT_CWD ?? ".", path), "utf8");
  const result = v.safeParse(v.array(nightSchema), JSON.parse(text), { abortEarly: true });
  if (!result.success) throw new Error(`${path} is invalid:\n${v.summarize(result.issues)}`);
  return result.output;
}

try {
  console.log(JSON.stringify(readNights(process.argv[2]).map((night) => playNight(night))));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
