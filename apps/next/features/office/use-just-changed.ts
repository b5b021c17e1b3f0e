import { useEffect, useState } from "react";

/** Longer than the gap in a double press, and shorter than anyone takes to read a card. */
const REST_MS = 500;

/** True for a moment after `value` changes, so that a press meant for the last card misses this one. */
export function useJustChanged(value: unknown): boolean {
  const [settled, settle] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => settle(value), REST_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled !== value;
}
