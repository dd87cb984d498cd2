import type { ExportFile } from "@/engine/export/buildExportFile";

import { FILE_TYPES } from "./fileTypes";

// Safari reads the URL only after the user has confirmed the download.
const OBJECT_URL_LIFETIME_MS = 60_000;

function downloadUrl(url: string, fileName: string): void {
  const link = document.createElement("a");
  link.href = url;
  link.download = fileName;
  link.click();
}

export async function shareTextFile({ baseName, extension, text }: ExportFile): Promise<void> {
  const url = URL.createObjectURL(new Blob([text], { type: FILE_TYPES[extension].mimeType }));
  downloadUrl(url, `${baseName}.${extension}`);
  setTimeout(() => URL.revokeObjectURL(url), OBJECT_URL_LIFETIME_MS);
}

export async function sharePngFile(baseName: string, base64: string): Promise<void> {
  downloadUrl(`data:${FILE_TYPES.png.mimeType};base64,${base64}`, `${baseName}.png`);
}

/** A browser's downloads belong to the user, and the app keeps no copy of them. */
export function deleteExportFiles(): void {}
