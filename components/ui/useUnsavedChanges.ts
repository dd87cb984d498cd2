import noop from "lodash/noop";
import { createContext, useContext, useEffect } from "react";

export const UnsavedChangesContext = createContext<(hasChanges: boolean) => void>(noop);

/** Makes the enclosing sheet, if there is one, ask before it is dismissed with `hasChanges`. */
export function useUnsavedChanges(hasChanges: boolean): void {
  const setHasChanges = useContext(UnsavedChangesContext);
  useEffect(() => setHasChanges(hasChanges), [hasChanges, setHasChanges]);
}
