import { useLayoutEffect, useRef, useState, type RefObject } from "react";
import { TextInput, type View } from "react-native";

/** Takes the keyboard focus from the field under a modal layer, so the keyboard cannot cover it. */
export function useModalFocus(_isTopmost: boolean): RefObject<View | null> {
  // Read during the first render, before a field of the layer can take the focus itself.
  const [coveredInput] = useState(() => TextInput.State.currentlyFocusedInput());

  useLayoutEffect(() => {
    coveredInput?.blur();
  }, [coveredInput]);

  return useRef<View>(null);
}
