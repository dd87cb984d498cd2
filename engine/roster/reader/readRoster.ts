import { MAX_NAME_LENGTH } from "../profile";
import { detectTable } from "./detectTable";
import type { ListItem } from "./listItem";
import { assertByteCount, assertEntryCount, assertPlayerCount, RosterError } from "./listLimits";
import { normalizeText } from "./normalizeText";
import { readChatList } from "./readChatList";
import { readTable } from "./readTable";

const ENCODING_MESSAGE =
  "This list is not UTF-8 text. Save it as “CSV UTF-8”, or copy the names and paste them.";
/** NUL comes from UTF-16 or binary data, and U+FFFD in a word from an earlier failed decoding. */
const CORRUPT_TEXT_PATTERN = /\0|\p{L}\ufffd|\ufffd\p{L}/u;

/** @throws RosterError when `bytes` is over the size limit or is not UTF-8. */
export function decodeRoster(bytes: Uint8Array): string {
  assertByteCount(bytes.length);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch (cause) {
    throw new RosterError(ENCODING_MESSAGE, { cause });
  }
}

/**
 * Reads a sign-up list from a chat or a spreadsheet. Every line that is not blank gives at least one
 * item, in list order: a player, or a line with the reason why it is left out.
 *
 * @throws RosterError when the list is too large, is not text, or has a misplaced quotation mark.
 */
export function readRoster(text: string): ListItem[] {
  // UTF-8 needs at least one byte for each code unit, so huge text is refused without encoding it.
  assertByteCount(text.length);
  assertByteCount(new TextEncoder().encode(text).length);
  if (CORRUPT_TEXT_PATTERN.test(text)) throw new RosterError(ENCODING_MESSAGE);

  const normalizedText = normalizeText(text);
  assertEntryCount(normalizedText.match(/\S.*/g)?.length ?? 0);
  const table = detectTable(normalizedText);
  const items = (table ? readTable(table) : readChatList(normalizedText)).map(validateName);
  assertPlayerCount(items.filter(({ skipReason }) => skipReason === null).length);
  return items;
}

function validateName(item: ListItem): ListItem {
  const name = item.name.normalize("NFC");
  const isTooLong = [...name].length > MAX_NAME_LENGTH;
  return { ...item, name, skipReason: item.skipReason ?? (isTooLong ? "nameTooLong" : null) };
}
