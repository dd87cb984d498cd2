import { File, Paths } from "expo-file-system";
import type { FileStore } from "@/types/workspace";

function getFile(name: string): File {
  return new File(Paths.document, "sessions", name);
}

export const fileStore: FileStore = {
  readText: async (name) => getFile(name).text(),

  async writeText(name, text) {
    // Written beside the target and then moved, so a crash mid-write cannot truncate the old file.
    const temporaryFile = getFile(`${name}.tmp`);
    temporaryFile.create({ intermediates: true, overwrite: true });
    temporaryFile.write(text);
    await temporaryFile.move(getFile(name), { overwrite: true });
  },

  async deleteFile(name) {
    const file = getFile(name);
    if (file.exists) file.delete();
  },
};
