import { IsCovered } from "@dish/ui/src/elements/covered";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";

/** Around each screen of a navigator, so that its dialogs leave and return with it. */
export function Scene({ children }: { children: ReactNode }): ReactNode {
  return <IsCovered value={!useIsFocused()}>{children}</IsCovered>;
}
