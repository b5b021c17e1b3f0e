import { Celebrations } from "@dish/app/components/achievements/celebrations";
import { GestureRoot } from "@dish/ui/src/elements/gesture-root";
import { OverlayHost } from "@dish/ui/src/elements/overlay-host";
import { tapListeners } from "@dish/ui/src/utils/double-tap";
import { pressLinksOnEnter } from "@dish/ui/src/utils/link-key";
import { useIsBehindDialog } from "@dish/ui/src/utils/modality";
import { type ReactNode, useEffect } from "react";
import { View } from "react-native";
import { AppServices } from "./app-services";
import { DataProvider } from "./data";
import { LanguageProvider } from "./i18n";
import { ThemeProvider } from "./theme";

function Screens({ children }: { children: ReactNode }) {
  useEffect(pressLinksOnEnter, []);
  return (
    // Never flattened: Android would otherwise move every screen to another parent, and back.
    <View collapsable={false} aria-hidden={useIsBehindDialog() || undefined} className="flex-1">
      {children}
    </View>
  );
}

/** Everything that the phone app's screens stand on. expo-router provides the safe areas. */
export function Provider({ children }: { children: ReactNode }): ReactNode {
  return (
    <GestureRoot style={{ flex: 1 }} {...tapListeners}>
      <LanguageProvider>
        <ThemeProvider>
          <DataProvider client="app">
            <Screens>{children}</Screens>
            <AppServices />
            <Celebrations />
            <OverlayHost />
          </DataProvider>
        </ThemeProvider>
      </LanguageProvider>
    </GestureRoot>
  );
}
