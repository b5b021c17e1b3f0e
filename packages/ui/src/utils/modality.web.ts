import { useRef } from "react";

/** Dialogs here have no Radix trigger, so focus goes back to whatever held it on opening. */
export function useModality(): object {
  const opener = useRef<Element | null>(null);
  return {
    onOpenAutoFocus() {
      opener.current = document.activeElement;
    },
    onCloseAutoFocus() {
      if (opener.current instanceof HTMLElement) opener.current.focus();
    },
  };
}

/** Radix hides what is behind a dialog by itself. */
export function useIsBehindDialog(): boolean {
  return false;
}
