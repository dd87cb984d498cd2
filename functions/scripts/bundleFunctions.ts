import path from "node:path";
import { build } from "esbuild";
import { dependencies } from "../package.json";

/**
 * Bundles `entryPoint` into lib/index.js under `packageDirectory`, and returns the absolute paths of
 * the bundled modules. A deploy uploads only that directory, so code shared with the app is inlined.
 */
export async function bundleFunctions(
  packageDirectory: string,
  entryPoint: string,
): Promise<string[]> {
  const { metafile } = await build({
    absWorkingDir: packageDirectory,
    entryPoints: [entryPoint],
    outfile: "lib/index.js",
    bundle: true,
    platform: "node",
    target: "node20",
    external: Object.keys(dependencies),
    metafile: true,
  });
  return Object.keys(metafile.inputs).map((input) => path.resolve(packageDirectory, input));
}
