import { memoizeByIdentity } from "@/engine/memoizeByIdentity";
import { foldCaseAndAccents } from "@/utils/text";

/** Names with the same key count as equal, because they sound the same when called. */
export function getNameKey(name: string): string {
  return foldCaseAndAccents(name.normalize("NFC"))
    .replace(/['’]/g, "")
    .replace(/[\s.,-]+/g, " ")
    .trim();
}

export const getCachedNameKey = memoizeByIdentity(({ name }: { name: string }) => getNameKey(name));
