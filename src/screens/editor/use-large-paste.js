import { useEffect, useEffectEvent } from "react";

import { fitsInput } from "./excerpt.js";

/**
 * Takes a large paste before the input spends seconds laying it out. Only a
 * browser announces a paste; on a phone the Paste button is the way around the input.
 */
export function useLargePaste(input, onPaste) {
  const intercept = useEffectEvent((event) => {
    const text = event.clipboardData.getData("text/plain");
    if (fitsInput(text)) return;
    event.preventDefault();
    onPaste(text, {
      start: event.target.selectionStart,
      end: event.target.selectionEnd,
    });
  });

  useEffect(() => {
    const node = input.current;
    node.addEventListener?.("paste", intercept);
    return () => node.removeEventListener?.("paste", intercept);
  }, [input]);
}
