/** Makes the parts that the browser draws, such as menus and scroll bars, follow the app. */
export function overrideColorScheme(colorScheme: "light" | "dark" | null): void {
  document.documentElement.style.colorScheme = colorScheme ?? "light dark";
}
