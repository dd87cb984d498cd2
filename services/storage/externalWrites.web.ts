import { ROOT_KEY } from "./pagedStorage";

/** Calls `listener` when another tab saves, so that this tab never saves a stale copy over it. */
export function subscribeToExternalWrites(listener: () => void): () => void {
  const handleStorage = (event: StorageEvent) => {
    if (event.key === ROOT_KEY) listener();
  };
  window.addEventListener("storage", handleStorage);
  return () => window.removeEventListener("storage", handleStorage);
}
