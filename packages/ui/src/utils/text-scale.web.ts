import { useSyncExternalStore } from "react";

let scale: number | undefined;

// Read once, since every row of a list asks. The browser raises no event when it changes.
function readScale(): number {
  scale ??= Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
  return scale;
}

const neverChanges = () => () => undefined;

/** react-native-web's `fontScale` is always 1. */
export function useTextScale(): number {
  return useSyncExternalStore(neverChanges, readScale, () => 1);
}
