import { readdir, readFile } from "node:fs/promises";
import path from "node:path";
import { bundleFunctions } from "@/functions/scripts/bundleFunctions";
import { CACHE_DIRECTORY, ROOT_DIRECTORY } from "./environment";
import { exportApp } from "./expo";
import { findDevModules } from "./findDevModules";
import { runScript } from "./processes";

const PLATFORMS = ["web", "ios", "android"];
const OUTPUT_DIRECTORY = path.join(CACHE_DIRECTORY, "bundles");

/** The absolute path of each module in a platform's chunks, from their source maps. */
async function readModulePaths(platform: string): Promise<string[]> {
  const directory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const mapNames = (await readdir(directory)).filter((name) => name.endsWith(".map"));
  const sourceMaps: { sources: string[] }[] = await Promise.all(
    mapNames.map(async (name) => JSON.parse(await readFile(path.join(directory, name), "utf8"))),
  );
  return sourceMaps.flatMap(({ sources }) =>
    sources.map((source) => path.join(ROOT_DIRECTORY, source)),
  );
}

function checkBundle(name: string, entryPoint: string, modulePaths: string[]): void {
  // If the bundler's path format changed, no path would match and the check would always pass.
  if (!modulePaths.includes(path.join(ROOT_DIRECTORY, entryPoint))) {
    throw new Error(`The ${name} bundle does not list its entry point ${entryPoint}.`);
  }
  const devModules = findDevModules(modulePaths);
  if (devModules.length > 0) {
    throw new Error(
      `The ${name} bundle holds modules from dev/ or test/:\n${devModules.join("\n")}`,
    );
  }
  console.log(`${name}: ${modulePaths.length} modules, none from dev/ or test/`);
}

runScript(async () => {
  const functionModules = await bundleFunctions(
    path.join(ROOT_DIRECTORY, "functions"),
    "src/index.ts",
  );
  checkBundle("functions", "functions/src/index.ts", functionModules);

  await exportApp({
    projectDirectory: ROOT_DIRECTORY,
    outputDirectory: OUTPUT_DIRECTORY,
    args: ["--platform", "all", "--source-maps", ...process.argv.slice(2)],
  });
  for (const platform of PLATFORMS)
    checkBundle(platform, "index.ts", await readModulePaths(platform));
});
