import sumBy from "lodash/sumBy";

import { getNameKey } from "../nameKey";
import { type ChatLine, type Marker, splitChatLines } from "./chatLines";
import { classifyLine, isEmphasized, type LineReading } from "./classifyLine";
import { createGuestItems, createItem, type ListItem, type SkipReason } from "./listItem";
import { assertEntryCount } from "./listLimits";
import { resolveSuffixes } from "./resolveSuffixes";
import { enterSection, PLAYING_SECTION } from "./sections";
import { countSegments, splitEntries } from "./splitEntries";

type ClassifiedLine = ChatLine & LineReading;

/** How many lines are examined to tell whether commas separate people. */
const SAMPLE_LINE_COUNT = 20;

/** Reads free text: a chat message, a note, or names separated by commas. */
export function readChatList(text: string): ListItem[] {
  const lines = classifyLines(splitChatLines(text));
  const exclusions = new Map<ClassifiedLine, SkipReason>([
    ...findLinesOutsideList(lines).map((line) => [line, "outsideList"] as const),
    ...findConversation(lines).map((line) => [line, "note"] as const),
    ...findEarlierCopies(lines).map((line) => [line, "earlierCopy"] as const),
  ]);

  const items: ListItem[] = [];
  const playersByName = new Map<string, ListItem>();
  let section = PLAYING_SECTION;
  for (const line of lines) {
    if (line.sender !== null) section = PLAYING_SECTION;
    if (line.skipReason) {
      if (line.section) section = enterSection(section, line.section);
      items.push(createItem(line, { skipReason: line.skipReason }));
      continue;
    }
    const { absence, gender } = line.section ?? section;
    for (const entry of line.entries) {
      const item = createItem(line, {
        ...entry,
        details: { ...(gender && { gender }), ...entry.details },
        skipReason: entry.name ? (exclusions.get(line) ?? entry.absence ?? absence) : "note",
      });
      const guests = createGuestItems(item, entry.guestCount);
      const earlierItem = playersByName.get(getNameKey(item.name));
      // A later "can't make it" from the same sender withdraws their sign-up.
      if (earlierItem && line.sender !== null && line.marker === null && entry.absence) {
        earlierItem.skipReason = entry.absence;
      }
      // "Dev +1" on its own line under "Dev" is only the guest.
      items.push(...(earlierItem && guests.length > 0 ? guests.slice(-1) : [item, ...guests]));
      if (!item.skipReason) playersByName.set(getNameKey(item.name), item);
    }
  }
  return resolveSuffixes(items);
}

function classifyLines(lines: ChatLine[]): ClassifiedLine[] {
  assertEntryCount(sumBy(lines, ({ content }) => countSegments(content)));
  const peopleCounts = lines
    .slice(0, SAMPLE_LINE_COUNT)
    .map(({ content }) => splitEntries(content, false))
    .filter(([first]) => first?.name && !first.isProse)
    .map((entries) => entries.length);
  const hasOnePersonPerLine = peopleCounts.length > 1 && Math.max(...peopleCounts) <= 2;
  const emphasisCount = lines.filter(({ content }) => isEmphasized(content)).length;
  const isEmphasisRare = emphasisCount * 3 <= lines.length * 2;

  let isAfterNames = false;
  return lines.map((line) => {
    const isAfterPlayer = isAfterNames && !line.isAfterBlankLine;
    const reading = classifyLine(line, {
      hasOnePersonPerLine,
      isEmphasisRare,
      isAfterPlayer,
      isAfterNames,
    });
    isAfterNames = reading.entries.length > 0;
    return { ...line, ...reading };
  });
}

/**
 * Where the names are numbered or bulleted, other lines are a venue or a signature. The exceptions
 * are a name added directly under the list and a name under a heading such as "Waitlist".
 */
function findLinesOutsideList(lines: ClassifiedLine[]): ClassifiedLine[] {
  const namedLines = lines.filter(({ entries }) => entries.length > 0);
  const listMarker = (["number", "bullet"] satisfies Marker[]).find((marker) => {
    const markedCount = namedLines.filter((line) => line.marker === marker).length;
    return markedCount >= 2 && markedCount * 2 >= namedLines.length;
  });
  if (!listMarker) return [];

  let hasListStarted = false;
  let isInsideList = false;
  return lines.filter((line) => {
    hasListStarted ||= line.marker === listMarker;
    if (line.marker !== null || line.section) isInsideList = hasListStarted;
    else if (line.isAfterBlankLine || line.sender !== null || line.skipReason) isInsideList = false;
    return !isInsideList && !line.section && !line.isReply;
  });
}

/** Where people sign up by replying, their other messages are conversation. */
function findConversation(lines: ClassifiedLine[]): ClassifiedLine[] {
  if (!lines.some(({ isReply }) => isReply)) return [];
  return lines.filter(
    ({ sender, marker, isReply, entries: [entry] }) =>
      sender !== null && marker === null && !isReply && entry && !sender.includes(entry.name),
  );
}

/** In a chat, each person signs up by sending the whole list again, so only the last copy counts. */
function findEarlierCopies(lines: ClassifiedLine[]): ClassifiedLine[] {
  const messages: ClassifiedLine[][] = [[]];
  for (const line of lines) {
    if (line.sender !== null) messages.push([]);
    if (line.marker !== null) messages[messages.length - 1]?.push(line);
  }
  const laterNames = new Set<string>();
  return messages.reverse().flatMap((message) => {
    const names = message.flatMap(({ entries }) => entries.map(({ name }) => getNameKey(name)));
    const repeatedCount = names.filter((name) => laterNames.has(name)).length;
    names.forEach((name) => laterNames.add(name));
    return repeatedCount * 2 >= names.length ? message : [];
  });
}
