import path from "node:path";
import { ROOT_DIRECTORY } from "./environment";

const DEV_DIRECTORY_NAMES = ["dev", "test"];

/** Returns those of the absolute `modulePaths` that must not be in a production bundle. */
export function findDevModules(modulePaths: string[]): string[] {
  const prefixes = DEV_DIRECTORY_NAMES.map((name) => path.join(ROOT_DIRECTORY, name, path.sep));
  return modulePaths.filter((modulePath) =>
    prefixes.some((prefix) => modulePath.startsWith(prefix)),
  );
}
