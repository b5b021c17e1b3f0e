import { useLayoutEffect, useSyncExternalStore } from "react";
import { Keyboard } from "react-native";

const listeners = new Set<() => void>();
let openDialogs = 0;

function count(change: number): void {
  openDialogs += change;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Makes a dialog's content the only thing in reach. Spread the result on it. */
export function useModality(): object {
  useLayoutEffect(() => {
    // A keyboard that is already up would cover the dialog, which only hears of new ones.
    Keyboard.dismiss();
    count(1);
    return () => count(-1);
  }, []);
  // The primitive claims every touch, and nothing can scroll inside a view that has done so.
  return { onStartShouldSetResponder: undefined };
}

/** Whether to hide the screens from screen readers, which would otherwise wander under a dialog. */
export function useIsBehindDialog(): boolean {
  return useSyncExternalStore(subscribe, () => openDialogs > 0);
}
