import deburr from "lodash/deburr";

import { memoizeByIdentity } from "@/engine/memoizeByIdentity";

/** Names with the same key count as equal, because they sound the same when called. */
export function getNameKey(name: string): string {
  return deburr(name.normalize("NFC"))
    .toLowerCase()
    .replace(/['’]/g, "")
    .replace(/[\s.,-]+/g, " ")
    .trim();
}

export const getCachedNameKey = memoizeByIdentity(({ name }: { name: string }) => getNameKey(name));
