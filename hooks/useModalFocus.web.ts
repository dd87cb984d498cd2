import { useEffect, useRef, useState, type RefObject } from "react";

/** Focusing a field of a sheet that is still sliding in makes the browser scroll its clipped frame. */
function resetClippedScroll({ target }: Event) {
  if (target instanceof HTMLElement && getComputedStyle(target).overflowY === "hidden") {
    target.scrollTop = 0;
  }
}

/** Keeps the keyboard focus inside the topmost modal layer, and hands it back on close. */
export function useModalFocus(isTopmost: boolean): RefObject<HTMLElement | null> {
  const layerRef = useRef<HTMLElement>(null);
  const [opener] = useState(() => document.activeElement);

  useEffect(() => {
    const layer = layerRef.current;
    if (!layer || !isTopmost) return;
    const containFocus = () => {
      if (!layer.contains(document.activeElement)) layer.focus({ preventScroll: true });
    };
    layer.tabIndex = -1;
    containFocus();
    document.addEventListener("focusin", containFocus);
    layer.addEventListener("scroll", resetClippedScroll, { capture: true });
    return () => {
      document.removeEventListener("focusin", containFocus);
      layer.removeEventListener("scroll", resetClippedScroll, { capture: true });
    };
  }, [isTopmost]);

  useEffect(
    () => () => {
      // The sheet that replaces this one may already have focused its field.
      if (document.activeElement !== document.body) return;
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    },
    [opener],
  );

  return layerRef;
}
