import { useIsFocused } from "@react-navigation/native";
import stubTrue from "lodash/stubTrue";

import type { EqualityFn } from "react-redux";
import type { SessionState } from "@/types/session";

import { useSessionSelector } from "./useStore";

/** As `useSessionSelector`, but keeps its last value, and so never renders, while out of focus. */
export function useFocusedSessionSelector<Selected>(
  selector: (state: SessionState) => Selected,
  isEqual: EqualityFn<Selected> = Object.is,
): Selected {
  const isFocused = useIsFocused();
  return useSessionSelector(selector, isFocused ? isEqual : stubTrue);
}
