import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import isObject from "lodash/isObject";
import { encodeCollection, mapCollections, readCollection } from "./pagedCollections";
import type { Row, StoredCollection } from "./pagedCollections";

export const ROOT_KEY = "fairfour:root";
const ROW_KEY_PREFIX = "fairfour:row:";

export type KeyValueStore = Pick<
  AsyncStorageStatic,
  "getItem" | "setItem" | "getAllKeys" | "multiGet" | "multiSet" | "multiRemove"
>;

function isRowReference(value: unknown): value is { rowKey: string } {
  return isObject(value) && "rowKey" in value;
}

/**
 * Stores one state tree as a small root row and immutable pages. Android cannot read back a row
 * over 2 MB, and a tap should write only what it changed. New pages are written under new keys
 * before the root that refers to them, so an interrupted write leaves the previous state whole.
 *
 * Calls must not overlap.
 */
export function createPagedStorage(store: KeyValueStore, createId: () => string) {
  let rootJson: string | null = null;
  let collections = new Map<string, StoredCollection>();
  /** Every row that may exist on disk, including those that an interrupted write left behind. */
  let rowKeys = new Set<string>();

  async function readRows(keys: string[]): Promise<unknown[]> {
    const rows = new Map(keys.length > 0 ? await store.multiGet(keys) : []);
    return keys.map((key) => {
      const json = rows.get(key);
      if (!json) throw new Error(`Storage row ${key} is missing`);
      return JSON.parse(json);
    });
  }

  /** Resolves to undefined if nothing has been stored. */
  async function readState(): Promise<unknown> {
    const json = await store.getItem(ROOT_KEY);
    const root: unknown = json === null ? undefined : JSON.parse(json);
    const reads: Promise<[string, StoredCollection]>[] = [];
    mapCollections(root, (value, path) => {
      if (!isRowReference(value)) return;
      reads.push(readCollection(value.rowKey, readRows).then((stored) => [path, stored]));
    });
    const [entries, keys] = await Promise.all([Promise.all(reads), store.getAllKeys()]);
    rootJson = json;
    collections = new Map(entries);
    rowKeys = new Set(keys.filter((key) => key.startsWith(ROW_KEY_PREFIX)));
    return mapCollections(root, (value, path) => collections.get(path)?.value ?? value);
  }

  async function deleteUnusedRows(): Promise<void> {
    const usedKeys = new Set(
      [...collections.values()].flatMap(({ key, pages }) => [
        key,
        ...pages.map((page) => page.key),
      ]),
    );
    const unusedKeys = [...rowKeys].filter((key) => !usedKeys.has(key));
    if (unusedKeys.length > 0) await store.multiRemove(unusedKeys);
    rowKeys = usedKeys;
  }

  async function writeState(state: object): Promise<void> {
    // The root differs after another browser tab's write, or after a write that was reported as
    // failed but reached the disk. The known pages may be gone then, so they are read again.
    if ((await store.getItem(ROOT_KEY)) !== rootJson) await readState();
    // Rows from failed attempts go first, or retries on a full disk would only fill it further.
    await deleteUnusedRows();

    const rows: Row[] = [];
    const addRow = (content: unknown) => {
      const key = ROW_KEY_PREFIX + createId();
      rows.push([key, JSON.stringify(content)]);
      rowKeys.add(key);
      return key;
    };
    const nextCollections = new Map<string, StoredCollection>();
    const root = mapCollections(state, (value, path) => {
      if (!isObject(value)) return value;
      const stored = encodeCollection(value, collections.get(path), addRow);
      nextCollections.set(path, stored);
      return { rowKey: stored.key };
    });
    const json = JSON.stringify(root);
    if (json === rootJson) return;

    if (rows.length > 0) await store.multiSet(rows);
    await store.setItem(ROOT_KEY, json);
    rootJson = json;
    collections = nextCollections;
    await deleteUnusedRows();
  }

  return { readState, writeState };
}

export type PagedStorage = ReturnType<typeof createPagedStorage>;
