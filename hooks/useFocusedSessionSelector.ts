import { useIsFocused } from "@react-navigation/native";
import stubTrue from "lodash/stubTrue";

import type { SessionState } from "@/types/session";

import { useSessionSelector } from "./useStore";

/** As `useSessionSelector`, but keeps its last value, and so never renders, while out of focus. */
export function useFocusedSessionSelector<Selected>(
  selector: (state: SessionState) => Selected,
): Selected {
  const isFocused = useIsFocused();
  return useSessionSelector(selector, isFocused ? Object.is : stubTrue);
}
