import * as Linking from "expo-linking";

import { showToast } from "./toast";

export function openUrl(url: string): void {
  Linking.openURL(url).catch(() =>
    showToast("Couldn't open the link", { type: "error", detail: url }),
  );
}
