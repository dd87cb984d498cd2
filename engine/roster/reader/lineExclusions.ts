import { getNameKey } from "../nameKey";
import type { Marker } from "./chatLines";
import type { ClassifiedLine } from "./classifyLine";
import type { SkipReason } from "./listItem";

/** Finds the lines that read as names by themselves, but not in their position in the text. */
export function findExclusions(lines: ClassifiedLine[]): Map<ClassifiedLine, SkipReason> {
  const outsideLines = [...findPreamble(lines), ...findLinesOutsideList(lines)];
  return new Map<ClassifiedLine, SkipReason>([
    ...outsideLines.map((line) => [line, "outsideList"] as const),
    ...findConversation(lines).map((line) => [line, "note"] as const),
    ...findEarlierCopies(lines).map((line) => [line, "earlierCopy"] as const),
  ]);
}

/**
 * A venue or a title looks like a name. It is recognized as the only such line in an opening
 * paragraph of notes, or as the only one above the heading "Name" or "Players".
 */
function findPreamble(lines: ClassifiedLine[]): ClassifiedLine[] {
  const isNameHeading = ({ content }: ClassifiedLine) =>
    /^\W{0,4}(?:names?|players)\W{0,4}$/i.test(content);
  const endIndex = lines.findIndex(
    (line, index) => isNameHeading(line) || (index > 0 && line.isAfterBlankLine),
  );
  const nextLine = lines[endIndex];
  if (!nextLine) return [];

  const [namedLine, ...otherNamedLines] = lines
    .slice(0, endIndex)
    .filter(({ entries }) => entries.length > 0);
  if (!namedLine || otherNamedLines.length > 0 || namedLine.marker || namedLine.isReply) return [];
  const isAmongNotes = endIndex > 2 && namedLine !== lines[endIndex - 1];
  return namedLine.entries.length === 1 && (isAmongNotes || isNameHeading(nextLine))
    ? [namedLine]
    : [];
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
