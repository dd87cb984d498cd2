import { useState, type ReactNode } from "react";

import { Button } from "@/components/ui/Button";

const FIRST_PAGE_SIZE = 5;
const PAGE_SIZE = 25;

interface PagedItemsProps<Item> {
  items: Item[];
  /** The plural noun in the "Show more" button. */
  itemsLabel: string;
  /** Must return an element with a key. */
  renderItem: (item: Item) => ReactNode;
}

/** A list that grows on request, for sheets, which cannot hold a virtualized list. */
export function PagedItems<Item>({ items, itemsLabel, renderItem }: PagedItemsProps<Item>) {
  const [visibleCount, setVisibleCount] = useState(FIRST_PAGE_SIZE);

  return (
    <>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          label={`Show more ${itemsLabel} (${items.length - visibleCount})`}
          variant="text"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
