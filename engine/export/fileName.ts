import dayjs from "dayjs";
import deburr from "lodash/deburr";

import type { Session } from "@/types/records";

/**
 * A name without extension, such as `fairfour-2027-01-08-club-night`. Of the session's name it
 * keeps only ASCII letters and digits, so it is valid on every file system.
 */
export function getFileBaseName({ name, startedAt }: Pick<Session, "name" | "startedAt">): string {
  const words =
    deburr(name)
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? [];
  return ["fairfour", dayjs(startedAt).format("YYYY-MM-DD"), ...words].join("-");
}
