import chunk from "lodash/chunk";
import isPlainObject from "lodash/isPlainObject";
import mapValues from "lodash/mapValues";

const PAGE_SIZE = 20;

/** The state's fields that can grow. Each is stored outside the root row, in pages. */
const COLLECTION_FIELDS = new Set([
  "players",
  "archived",
  "sessionPlayers",
  "courts",
  "partnerLocks",
  "liveMatches",
  "pastMatches",
  "discardedMatches",
]);

export type Row = [key: string, json: string];
type Entry = [key: string, value: unknown];

interface Page {
  key: string;
  entries: Entry[];
}

interface IndexRow {
  isArray: boolean;
  pageKeys: string[];
}

/** A collection as it is on disk: an index row under `key` that lists its pages. */
export interface StoredCollection {
  key: string;
  value: object;
  pages: Page[];
}

/** Copies `node`, with each collection field replaced by what `replace` returns for it. */
export function mapCollections(
  node: unknown,
  replace: (value: unknown, path: string) => unknown,
  path = "",
): unknown {
  if (!isPlainObject(node)) return node;
  return mapValues(node as object, (value, field) =>
    COLLECTION_FIELDS.has(field)
      ? replace(value, `${path}/${field}`)
      : mapCollections(value, replace, `${path}/${field}`),
  );
}

function hasSameEntries(page: Page, entries: Entry[]): boolean {
  return (
    page.entries.length === entries.length &&
    page.entries.every(
      ([key, value], index) => key === entries[index]?.[0] && value === entries[index]?.[1],
    )
  );
}

/** Reuses the unchanged pages of `previous`. `addRow` queues a new row and returns its key. */
export function encodeCollection(
  value: object,
  previous: StoredCollection | undefined,
  addRow: (content: unknown) => string,
): StoredCollection {
  if (previous?.value === value) return previous;
  const pages = chunk(Object.entries(value), PAGE_SIZE).map((entries, index) => {
    const page = previous?.pages[index];
    return page && hasSameEntries(page, entries) ? page : { key: addRow(entries), entries };
  });
  const indexRow: IndexRow = {
    isArray: Array.isArray(value),
    pageKeys: pages.map((page) => page.key),
  };
  return { key: addRow(indexRow), value, pages };
}

/** `readRows` returns the parsed content of each key, in order. */
export async function readCollection(
  key: string,
  readRows: (keys: string[]) => Promise<unknown[]>,
): Promise<StoredCollection> {
  const [{ isArray, pageKeys }] = (await readRows([key])) as [IndexRow];
  const contents = (await readRows(pageKeys)) as Entry[][];
  const pages = pageKeys.map((pageKey, index) => ({
    key: pageKey,
    entries: contents[index] ?? [],
  }));
  const entries = contents.flat();
  const value = isArray ? entries.map(([, item]) => item) : Object.fromEntries(entries);
  return { key, value, pages };
}
