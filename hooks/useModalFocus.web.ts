import { useEffect, useRef, useState, type RefObject } from "react";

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
    return () => document.removeEventListener("focusin", containFocus);
  }, [isTopmost]);

  useEffect(
    () => () => {
      if (opener instanceof HTMLElement) opener.focus({ preventScroll: true });
    },
    [opener],
  );

  return layerRef;
}
