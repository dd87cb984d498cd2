import { useScrollToTop } from "@react-navigation/native";
import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { useRef } from "react";

import { CardList } from "@/components/ui/CardList";

/** A list that a second tap on its tab scrolls to the top. */
export function ResultsList<Item>(props: FlashListProps<Item>) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  return <CardList ref={listRef} {...props} />;
}
