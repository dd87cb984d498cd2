import { createContext, useContext } from "react";

import { LIGHT_PALETTE, type Palette } from "@/constants/palette";

export const ThemeContext = createContext(LIGHT_PALETTE);

export function useTheme(): Palette {
  return useContext(ThemeContext);
}
