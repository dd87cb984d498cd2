import sumBy from "lodash/sumBy";

import { getNameKey } from "../nameKey";
import { type ChatLine, splitChatLines } from "./chatLines";
import { type ClassifiedLine, classifyLine, isEmphasized } from "./classifyLine";
import { findExclusions } from "./lineExclusions";
import { createGuestItems, createItem, type ListItem } from "./listItem";
import { assertEntryCount } from "./listLimits";
import { resolveSuffixes } from "./resolveSuffixes";
import { enterSection, PLAYING_SECTION } from "./sections";
import { countSegments, splitEntries } from "./splitEntries";

/** How many lines are examined to tell whether commas separate people. */
const SAMPLE_LINE_COUNT = 20;

/** Reads free text: a chat message, a note, or names separated by commas. */
export function readChatList(text: string): ListItem[] {
  const lines = classifyLines(splitChatLines(text));
  const exclusions = findExclusions(lines);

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
  let isAfterPlayer = false;
  return lines.map((line) => {
    isAfterPlayer &&= !line.isAfterBlankLine;
    const reading = classifyLine(line, {
      hasOnePersonPerLine,
      isEmphasisRare,
      isAfterPlayer,
      isAfterNames,
    });
    isAfterPlayer = reading.entries.length > 0;
    isAfterNames ||= isAfterPlayer;
    return { ...line, ...reading };
  });
}
