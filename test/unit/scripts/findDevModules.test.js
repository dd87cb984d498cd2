import path from "node:path";
import { ROOT_DIRECTORY } from "@/dev/scripts/environment";
import { findDevModules } from "@/dev/scripts/findDevModules";

const resolvePaths = (paths) => paths.map((modulePath) => path.join(ROOT_DIRECTORY, modulePath));

test("modules under dev/ and test/ are found", () => {
  const devModules = resolvePaths(["dev/functions/devPurchase.ts", "test/firebase.json"]);
  expect(findDevModules(devModules)).toEqual(devModules);
});

test("similar names elsewhere are allowed", () => {
  const modulePaths = resolvePaths(["device.ts", "node_modules/library/dev/index.js"]);
  expect(findDevModules(modulePaths)).toEqual([]);
});
