import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler } from "react-native";

/** Android's back key goes to the step before, until there is none. */
export function useBackKey(step: number, goTo: (step: number) => void): void {
  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
        if (step > 0) goTo(step - 1);
        return step > 0;
      });
      return () => subscription.remove();
    }, [step, goTo]),
  );
}
