import { OverlayHost } from "@dish/ui/src/elements/overlay-host";
import type { ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Celebrations } from "../features/achievements/celebrations";
import { AppServices } from "./app-services";
import { DataProvider } from "./data";
import { LanguageProvider } from "./i18n";
import { ThemeProvider } from "./theme";

/** Everything that the phone app's screens stand on. expo-router provides the safe areas. */
export function Provider({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <LanguageProvider>
        <ThemeProvider>
          <DataProvider client="app">
            {children}
            <AppServices />
            <Celebrations />
            <OverlayHost />
          </DataProvider>
        </ThemeProvider>
      </LanguageProvider>
    </GestureHandlerRootView>
  );
}
