import type { DocumentPickerAsset } from "expo-document-picker";

export async function readDocumentBytes({ file }: DocumentPickerAsset): Promise<Uint8Array> {
  if (!file) throw new TypeError("asset.file is required on the web");
  return new Uint8Array(await file.arrayBuffer());
}
