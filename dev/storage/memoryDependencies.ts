import { randomBytes, randomUUID } from "node:crypto";
import { encodeShareCode, SHARE_CODE_LENGTH } from "@/engine/link/shareCode";
import type { Migration } from "@/services/storage/format";
import type { KeyValueStore } from "@/services/storage/pagedStorage";
import { createAppStore, type StoreDependencies } from "@/store";
import type { FileStore } from "@/types/workspace";

/** A device's storage, in memory. A second store on the same disk models a restart. */
export interface MemoryDisk {
  rows: Map<string, string>;
  files: Map<string, string>;
}

export function createMemoryDisk(): MemoryDisk {
  return { rows: new Map(), files: new Map() };
}

function createKeyValueStore(rows: MemoryDisk["rows"]): KeyValueStore {
  return {
    getItem: async (key) => rows.get(key) ?? null,
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    setItem: async (key, value) => void rows.set(key, value),
    multiSet: async (entries) => entries.forEach(([key, value]) => rows.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
  };
}

function createFileStore(files: MemoryDisk["files"]): FileStore {
  return {
    async readText(name) {
      const text = files.get(name);
      if (text === undefined) throw new Error(`File ${name} does not exist`);
      return text;
    },
    writeText: async (name, text) => void files.set(name, text),
    deleteFile: async (name) => void files.delete(name),
  };
}

export function createShareCode(): string {
  return encodeShareCode(randomBytes(SHARE_CODE_LENGTH));
}

export function createMemoryDependencies(disk: MemoryDisk): StoreDependencies {
  return {
    now: () => Date.now(),
    createId: () => randomUUID(),
    createShareCode,
    keyValueStore: createKeyValueStore(disk.rows),
    fileStore: createFileStore(disk.files),
  };
}

/** Creates the app's real store and resolves once its load has succeeded or failed. */
export function loadAppStore(dependencies: StoreDependencies, migrations?: Migration[]) {
  const app = {
    ...createAppStore(dependencies, migrations),
    /** Resolves when the archiver and the persistor have nothing left to write. */
    async flushStorage(): Promise<void> {
      await new Promise((resolve) => setImmediate(resolve));
      await app.persistor.flush();
    },
  };
  return new Promise<typeof app>((resolve) => {
    const unsubscribe = app.store.subscribe(() => {
      if (app.store.getState().storage.loadStatus === "loading") return;
      unsubscribe();
      resolve(app);
    });
  });
}
