import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import type { ExportFile } from "@/engine/export/buildExportFile";

import { FILE_TYPES } from "./fileTypes";

// The receiving app may read a file after the share sheet has closed, so files are left in the
// cache directory for the system to delete.

export async function shareTextFile({ baseName, extension, text }: ExportFile): Promise<void> {
  const file = new File(Paths.cache, `${baseName}.${extension}`);
  // Written as bytes, because converting to a native string can drop a leading byte order mark.
  file.write(new TextEncoder().encode(text));
  await shareAsync(file.uri, FILE_TYPES[extension]);
}

export async function sharePngFile(baseName: string, base64: string): Promise<void> {
  const file = new File(Paths.cache, `${baseName}.png`);
  file.write(base64, { encoding: "base64" });
  await shareAsync(file.uri, FILE_TYPES.png);
}
