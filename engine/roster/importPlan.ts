import countBy from "lodash/countBy";
import omit from "lodash/omit";
import * as v from "valibot";

import { isFeatureAllowed } from "@/engine/plan/limits";
import { isPresent } from "@/engine/session/attendance";
import type { Player, PlayerProfile } from "@/types/records";
import type { Plan } from "@/types/session";

import { getCachedNameKey, getNameKey } from "./nameKey";
import { findPlayerByNameKey, getNameTakenMessage, type KnownPlayers } from "./playerSearch";
import { DEFAULT_PROFILE, profileSchema } from "./profile";
import { roundToSkill } from "./reader/fieldValues";
import type { ListItem } from "./reader/listItem";

/** What the organizer changed on one row of the preview. */
export interface ImportEdit extends Partial<PlayerProfile> {
  isIncluded?: boolean;
}

export type ImportEdits = Record<string, ImportEdit>;

export interface ImportRow {
  /** Stays the same while other lines of the list change, so that edits stay with their row. */
  key: string;
  item: ListItem;
  profile: PlayerProfile;
  savedPlayer: Player | undefined;
  isAlreadyHere: boolean;
  isIncluded: boolean;
  /** The name has or had a problem. It stays true while the organizer types the correction. */
  needsNameField: boolean;
  nameError: string | null;
}

/** A name that is only too long is still a player: the preview asks for a shorter one. */
export function isListedPlayer({ skipReason }: ListItem): boolean {
  return skipReason === null || skipReason === "nameTooLong";
}

/** Combines a list with the saved players and the organizer's edits. It gives one row per item. */
export function planImport(
  items: ListItem[],
  edits: ImportEdits,
  known: KnownPlayers,
  plan: Plan,
): ImportRow[] {
  const listedCounts = countBy(items.filter(isListedPlayer), getCachedNameKey);
  const isNameHere = (nameKey: string) => {
    const namesake = findPlayerByNameKey(nameKey, known);
    return namesake !== undefined && isPresent(known, namesake.id);
  };

  const rows = assignKeys(items).map(({ key, item }) => {
    const isPlayer = isListedPlayer(item);
    const listedKey = getCachedNameKey(item);
    const isRepeated = isPlayer && (listedCounts[listedKey] ?? 0) > 1;
    const { isIncluded = isPlayer && (isRepeated || !isNameHere(listedKey)), ...changes } =
      edits[key] ?? {};
    const name = changes.name ?? (item.name || item.text);
    const nameKey = name === item.name ? listedKey : getNameKey(name);
    const savedPlayer = findPlayerByNameKey(nameKey, known);
    return {
      key,
      nameKey,
      item,
      profile: { ...mergeDetails(item, savedPlayer, plan), ...changes, name },
      savedPlayer,
      isAlreadyHere: isNameHere(nameKey),
      isIncluded,
      needsNameField: isRepeated || changes.name !== undefined,
    };
  });

  const includedCounts = countBy(
    rows.filter(({ isIncluded }) => isIncluded),
    "nameKey",
  );
  return rows.map(({ nameKey, ...row }) => {
    const isTaken = row.isAlreadyHere || (includedCounts[nameKey] ?? 0) > 1;
    const nameError = row.isIncluded ? getNameError(row.profile.name, isTaken) : null;
    const needsNameField = row.isIncluded && (row.needsNameField || nameError !== null);
    return { ...row, needsNameField, nameError };
  });
}

function assignKeys(items: ListItem[]): { key: string; item: ListItem }[] {
  const occurrenceCounts = new Map<string, number>();
  return items.map((item) => {
    const label = item.name || item.text;
    const occurrence = (occurrenceCounts.get(label) ?? 0) + 1;
    occurrenceCounts.set(label, occurrence);
    return { key: `${label}#${occurrence}`, item };
  });
}

/** The list overrides a saved player's details, but only those that it states. */
function mergeDetails({ details }: ListItem, savedPlayer: Player | undefined, plan: Plan) {
  const { skill, gender, externalRating, externalId } = {
    ...DEFAULT_PROFILE,
    // A rating is a better guess at a new player's skill than the default is.
    ...(details.externalRating && { skill: roundToSkill(details.externalRating) }),
    ...savedPlayer,
    ...(isFeatureAllowed(plan, "externalRatings")
      ? details
      : omit(details, "externalRating", "externalId")),
  };
  return { skill, gender, externalRating, externalId };
}

function getNameError(name: string, isTaken: boolean): string | null {
  const result = v.safeParse(profileSchema.entries.name, name);
  if (!result.success) return result.issues[0].message;
  return isTaken ? getNameTakenMessage(result.output) : null;
}
