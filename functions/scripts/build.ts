import path from "node:path";
import { bundleFunctions } from "./bundleFunctions";

void bundleFunctions(path.resolve(__dirname, ".."), "src/index.ts");
