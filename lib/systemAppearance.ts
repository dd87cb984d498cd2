import { Appearance } from "react-native";

/** Makes the parts that the system draws, such as pickers and the keyboard, follow the app. */
export function overrideColorScheme(colorScheme: "light" | "dark" | null): void {
  Appearance.setColorScheme(colorScheme ?? "unspecified");
}
