import { useEffect, useState } from "react";
import type { GestureResponderEvent, PressableProps } from "react-native";

const DOUBLE_TAP_MS = 400;

/** Ended by a timer and not by the clock, so that it outlasts a slow render that taps queue behind. */
let lastTap: { endsAt: number; timer: ReturnType<typeof setTimeout> } | undefined;

function noteTap(): void {
  clearTimeout(lastTap?.timer);
  const timer = setTimeout(() => {
    lastTap = undefined;
  }, DOUBLE_TAP_MS);
  lastTap = { endsAt: Date.now() + DOUBLE_TAP_MS, timer };
}

/** For the view around everything. A phone sends the touch events, and a mouse only the last. */
export const tapListeners = { onTouchStart: noteTap, onTouchEnd: noteTap, onPointerUp: noteTap };

/** A browser counts the clicks itself, which holds however late a busy page hears the second. */
export function isSecondClick(event: GestureResponderEvent | undefined): boolean {
  return ((event?.nativeEvent as { detail?: number } | undefined)?.detail ?? 1) > 1;
}

interface DoubleTapGuard {
  /** Not `disabled`, which would take the focus away and be announced. */
  pointerEvents: "none" | undefined;
  onPress: (event: GestureResponderEvent) => void;
}

/**
 * Keeps the second half of a double tap from a control that took the first half, or that appeared
 * or changed its `meaning` between the two.
 */
export function useDoubleTapGuard(
  onPress: PressableProps["onPress"],
  meaning?: unknown,
): DoubleTapGuard {
  const [restsFor, rest] = useState(lastTap);
  const [known, setKnown] = useState(meaning);
  if (known !== meaning) {
    setKnown(meaning);
    rest(lastTap);
  }

  useEffect(() => {
    if (!restsFor) return;
    const timer = setTimeout(() => rest(undefined), restsFor.endsAt - Date.now());
    return () => clearTimeout(timer);
  }, [restsFor]);

  function press(event: GestureResponderEvent) {
    if (isSecondClick(event)) return;
    rest(lastTap);
    onPress?.(event);
  }

  return { pointerEvents: restsFor && "none", onPress: press };
}
