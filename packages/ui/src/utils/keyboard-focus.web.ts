import type { FocusEvent } from "react";

/** A browser scrolls even hidden overflow to show what has the focus. */
export const NEVER_SCROLLS = { overflowX: "clip", overflowY: "clip" };

/** Spread on a view, to hear of the keyboard reaching anything inside it. */
export function onKeyboardFocus(onFocus: () => void): object {
  return {
    onFocus({ target }: FocusEvent) {
      if (target.matches(":focus-visible")) onFocus();
    },
  };
}
