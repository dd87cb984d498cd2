import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { ExportFile } from "@/engine/export/buildExportFile";

import { FILE_TYPES } from "./fileTypes";

// The receiving app may read a file after the share sheet has closed, so files stay in the cache
// until the system clears it or the organizer deletes their data.
const getExportDirectory = () => new Directory(Paths.cache, "exports");

function createExportFile(fileName: string): File {
  const file = new File(getExportDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export async function shareTextFile({ baseName, extension, text }: ExportFile): Promise<void> {
  const file = createExportFile(`${baseName}.${extension}`);
  // Written as bytes, because converting to a native string can drop a leading byte order mark.
  file.write(new TextEncoder().encode(text));
  await shareAsync(file.uri, FILE_TYPES[extension]);
}

export async function sharePngFile(baseName: string, base64: string): Promise<void> {
  const file = createExportFile(`${baseName}.png`);
  file.write(base64, { encoding: "base64" });
  await shareAsync(file.uri, FILE_TYPES.png);
}

export function deleteExportFiles(): void {
  const directory = getExportDirectory();
  if (directory.exists) directory.delete();
}
