import { useScrollToTop } from "@react-navigation/native";
import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import { useRef } from "react";

// By default the list follows its first visible row, which would scroll it after a change of order
// and hide a new result above the top edge.
const FIXED_SCROLL_OFFSET = { disabled: true };

/** A virtualized list that a second tap on its tab scrolls to the top. */
export function ResultsList<Item>(props: FlashListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  return (
    <FlashList ref={listRef} maintainVisibleContentPosition={FIXED_SCROLL_OFFSET} {...props} />
  );
}
