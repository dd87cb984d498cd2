import type { RefObject } from "react";
import type { View } from "react-native";

import { sharePngFile } from "./shareFile";

/** On Android the view must have `collapsable={false}`, or there is no native view to capture. */
export async function shareViewImage(
  viewRef: RefObject<View | null>,
  baseName: string,
): Promise<void> {
  // Imported on demand, because its web build bundles a whole HTML renderer.
  const { captureRef } = await import("react-native-view-shot");
  await sharePngFile(baseName, await captureRef(viewRef, { format: "png", result: "base64" }));
}
