import { startTransition, useEffect, useState, type ReactNode } from "react";

interface BatchedItemsProps {
  /** About as many items as fill a phone's screen. */
  batchSize: number;
  children: ReactNode[];
}

/** For a list that cannot be virtualized: mounts one batch at once and the rest in the background. */
export function BatchedItems({ batchSize, children }: BatchedItemsProps) {
  const [mountedCount, setMountedCount] = useState(batchSize);
  const hasMoreItems = mountedCount < children.length;

  useEffect(() => {
    if (hasMoreItems) startTransition(() => setMountedCount(mountedCount + batchSize));
  }, [batchSize, hasMoreItems, mountedCount]);

  return children.slice(0, mountedCount);
}
