import { useId } from "react";

/** For each open dialog, where focus will go back to. */
const openers = new Map<string, Element | null | undefined>();

/** Dialogs here have no Radix trigger, so focus goes back to whatever held it on opening. */
export function useModality(): object {
  const id = useId();
  return {
    onOpenAutoFocus() {
      const { activeElement, body } = document;
      // Nothing holds it when this dialog replaces a menu, so it inherits the menu's opener.
      openers.set(id, activeElement === body ? [...openers.values()].at(-1) : activeElement);
    },
    onCloseAutoFocus() {
      const opener = openers.get(id);
      openers.delete(id);
      if (opener instanceof HTMLElement) opener.focus();
    },
  };
}

/** Radix hides what is behind a dialog by itself. */
export function useIsBehindDialog(): boolean {
  return false;
}
