import { lruMemoize } from "@reduxjs/toolkit";
import groupBy from "lodash/groupBy";
import isEqual from "lodash/isEqual";
import sortBy from "lodash/sortBy";

import { memoizeByIdentity } from "@/engine/memoizeByIdentity";
import type { BoardPlayer, DisplayName } from "@/types/board";
import type { PlayerId } from "@/types/records";
import { foldCaseAndAccents } from "@/utils/text";

type NamedPlayers = Record<PlayerId, BoardPlayer>;
type UniqueName = Pick<BoardPlayer, "id" | "name">;

interface ComparableName {
  id: PlayerId;
  characters: string[];
  /** `characters` without case and accents, index for index. */
  folded: string[];
}

/** Names that agree this far look the same on the narrowest card. */
const VISIBLE_PREFIX_LENGTH = 8;
/** A discriminator grows to whole words only while it stays within this length. */
const PREFERRED_DISCRIMINATOR_LENGTH = 8;
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff]/;

const buildDisplayNamesIfChanged = lruMemoize(buildDisplayNames, isEqual);

/** Returns the same object until a name changes, so that a check-in does not re-render every card. */
export const getDisplayNames = memoizeByIdentity((sessionPlayers: NamedPlayers) =>
  buildDisplayNamesIfChanged(numberEqualNames(Object.values(sessionPlayers))),
);

function buildDisplayNames(uniqueNames: UniqueName[]): Record<PlayerId, DisplayName> {
  const displayNames: Record<PlayerId, DisplayName> = {};
  const names = uniqueNames.map(toComparableName);
  for (const group of Object.values(groupBy(names, getVisiblePrefix))) {
    // In sorted order, the name most similar to each name is one of its two neighbours.
    const sorted = sortBy(group, ({ folded }) => folded.join(""));
    const firstDifference = countSharedCharacters(sorted[0], sorted[sorted.length - 1]);
    sorted.forEach((name, index) => {
      const lastDifference = Math.max(
        firstDifference,
        countSharedCharacters(name, sorted[index - 1]),
        countSharedCharacters(name, sorted[index + 1]),
      );
      displayNames[name.id] = splitName(name.characters, firstDifference, lastDifference + 1);
    });
  }
  return displayNames;
}

function toComparableName({ id, name }: UniqueName): ComparableName {
  const characters = name.match(/\P{M}\p{M}*/gu) ?? [];
  return { id, characters, folded: characters.map(foldCaseAndAccents) };
}

/**
 * The roster refuses equal names, but a deleted player keeps theirs, and two devices can each add
 * one while offline. The only one of them who is present needs no number.
 */
function numberEqualNames(players: BoardPlayer[]): UniqueName[] {
  const isAbsent = (player: BoardPlayer) => player.attendance.status === "checkedOut";
  return Object.values(groupBy(players, ({ name }) => foldCaseAndAccents(name))).flatMap((group) =>
    sortBy(group, isAbsent, "id").map((player, index, [, second]) => {
      const isOnlyOne = !second || (!isAbsent(player) && isAbsent(second));
      return { id: player.id, name: isOnlyOne ? player.name : `${player.name} (${index + 1})` };
    }),
  );
}

function getVisiblePrefix({ folded }: ComparableName): string {
  return folded.slice(0, VISIBLE_PREFIX_LENGTH).join("").split(" ")[0] ?? "";
}

function countSharedCharacters(first?: ComparableName, second?: ComparableName): number {
  if (!first || !second) return 0;
  const index = first.folded.findIndex((character, i) => character !== second.folded[i]);
  return index === -1 ? first.folded.length : index;
}

/** Widens the range `[start, end)` to word boundaries where the length allows. */
function widenToWords(characters: string[], start: number, end: number): [number, number] {
  if (start >= characters.length) return [start, start];
  // Parts laid out from left to right would reverse the words of a right-to-left name.
  if (RIGHT_TO_LEFT_PATTERN.test(characters.join(""))) return [0, characters.length];

  const wordStart = characters.lastIndexOf(" ", start) + 1;
  const from = end - wordStart <= PREFERRED_DISCRIMINATOR_LENGTH ? wordStart : start;
  const spaceIndex = characters.indexOf(" ", end);
  const wordEnd = spaceIndex === -1 ? characters.length : spaceIndex;
  // A difference at a space is invisible without the character after it.
  const visibleEnd = characters[end - 1] === " " ? end + 1 : end;
  return [from, wordEnd - from <= PREFERRED_DISCRIMINATOR_LENGTH ? wordEnd : visibleEnd];
}

function splitName(characters: string[], start: number, end: number): DisplayName {
  const [from, to] = widenToWords(characters, start, end);
  const text = characters.join("");
  return {
    text,
    prefix: characters.slice(0, from).join(""),
    discriminator: characters.slice(from, to).join(""),
    suffix: characters.slice(to).join(""),
    spoken: text.replace(/\+(?=\d)/g, "plus ").replace(/[()]/g, ""),
  };
}
