import { createStore, del, get, set } from "idb-keyval";
import type { FileStore } from "@/types/workspace";

const objectStore = createStore("fairfour", "sessions");

export const fileStore: FileStore = {
  async readText(name) {
    const text = await get<string>(name, objectStore);
    if (text === undefined) throw new Error(`File ${name} does not exist`);
    return text;
  },
  writeText: (name, text) => set(name, text, objectStore),
  deleteFile: (name) => del(name, objectStore),
};
