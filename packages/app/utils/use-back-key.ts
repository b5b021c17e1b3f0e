import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";
import { BackHandler } from "react-native";

/** While there is an `onBack`, Android's back key calls it in place of leaving the screen. */
export function useBackKey(onBack: (() => void) | undefined): void {
  // The newest listener is asked first, so listening anew on each render would outrank a dialog.
  const latest = useRef(onBack);
  latest.current = onBack;
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        const handle = latest.current;
        handle?.();
        return handle !== undefined;
      });
      return () => subscription.remove();
    }, []),
  );
}
