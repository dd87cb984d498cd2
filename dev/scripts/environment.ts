import path from "node:path";

export const LOOPBACK_HOST = "127.0.0.1";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, ".cache");

/** npm runs scripts in the project root, and passes the caller's directory in `INIT_CWD`. */
export function resolveArgumentPath(filePath: string): string {
  return path.resolve(process.env.INIT_CWD ?? ".", filePath);
}
