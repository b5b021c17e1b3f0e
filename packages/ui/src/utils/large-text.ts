import { useTextScale } from "./text-scale";

/** Whether words are so large that what usually sits side by side, or stays in view, no longer fits. */
export function useIsLargeText(): boolean {
  return useTextScale() >= 1.5;
}
