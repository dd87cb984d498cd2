import dayjs from "dayjs";

import type { Session } from "@/types/records";
import { foldCaseAndAccents } from "@/utils/text";

/**
 * A name without extension, such as `fairfour-2027-01-08-club-night`. Of the session's name it
 * keeps only ASCII letters and digits, so it is valid on every file system.
 */
export function getFileBaseName({ name, startedAt }: Pick<Session, "name" | "startedAt">): string {
  const words = foldCaseAndAccents(name).match(/[a-z0-9]+/g) ?? [];
  return ["fairfour", dayjs(startedAt).format("YYYY-MM-DD"), ...words].join("-");
}
