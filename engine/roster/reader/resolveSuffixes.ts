import { getNameKey } from "../nameKey";
import { parseNoteDetails } from "./fieldValues";
import type { ListItem } from "./listItem";

interface SuffixRule {
  field: "gender" | "skill";
  /** Every ending of this kind. One that is not a valid value shows that they belong to the names. */
  pattern: RegExp;
}

const SUFFIX_RULES: SuffixRule[] = [
  { field: "skill", pattern: / \d+(?: [MF])?$/i },
  { field: "gender", pattern: / (?:\p{Lu}|[mf]|[Mm]ale|[Ff]emale)$/u },
];

/**
 * "Mike F" may hold an initial or a gender, and "Ben 3" a number or a skill. One line cannot tell,
 * so an ending is a value only when most of the list gives that field and the names stay distinct.
 */
export function resolveSuffixes(items: ListItem[]): ListItem[] {
  return SUFFIX_RULES.reduce(applySuffixRule, items);
}

function applySuffixRule(items: ListItem[], { field, pattern }: SuffixRule): ListItem[] {
  const resolvedItems: ListItem[] = [];
  for (const item of items) {
    const match = pattern.exec(item.name);
    if (!match || item.details[field]) {
      resolvedItems.push(item);
      continue;
    }
    const details = { ...parseNoteDetails(match[0]), ...item.details };
    if (!details[field] || match[0] === " W") return items;
    resolvedItems.push({ ...item, name: item.name.slice(0, match.index), details });
  }
  const players = resolvedItems.filter(({ name }) => name !== "");
  const valueCount = players.filter(({ details }) => details[field]).length;
  const isCommon = valueCount > 1 && valueCount * 2 > players.length;
  return isCommon && countNames(resolvedItems) === countNames(items) ? resolvedItems : items;
}

function countNames(items: ListItem[]): number {
  return new Set(items.map(({ name }) => getNameKey(name))).size;
}
