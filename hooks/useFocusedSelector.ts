import { useIsFocused } from "@react-navigation/native";
import stubTrue from "lodash/stubTrue";

import type { RootState } from "@/store";

import { useAppSelector } from "./useStore";

/** As `useAppSelector`, but keeps its last value, and so never renders, while out of focus. */
export function useFocusedSelector<Selected>(selector: (state: RootState) => Selected): Selected {
  return useAppSelector(selector, useIsFocused() ? Object.is : stubTrue);
}
