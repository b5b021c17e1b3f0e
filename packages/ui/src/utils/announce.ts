import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has VoiceOver read the words. iOS ignores `aria-live`, which Android and browsers follow. */
export function announce(words: string): void {
  if (Platform.OS === "ios") {
    AccessibilityInfo.announceForAccessibilityWithOptions(words, { queue: true });
  }
}

/** Announces the words when they appear or change. */
export function useAnnouncement(words: string | undefined): void {
  useEffect(() => {
    if (words) announce(words);
  }, [words]);
}
