"use client";

import { DataProvider } from "@dish/app/provider/data";
import { LanguageProvider } from "@dish/app/provider/i18n";
import { chosenLanguageAtom, languageAtom, languages } from "@dish/app/provider/i18n/language";
import { messages as french } from "@dish/next/locales/compiled/fr";
import { OverlayHost } from "@dish/ui/src/elements/overlay-host";
import { tapListeners } from "@dish/ui/src/utils/double-tap";
import { i18n } from "@lingui/core";
import { getDefaultStore } from "jotai";
import { useServerInsertedHTML } from "next/navigation";
import { type ReactNode, useLayoutEffect } from "react";
import { StyleSheet } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

i18n.load("fr", french);

const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

interface WebStyleSheet {
  getSheet: () => { id: string; textContent: string };
}

/** Puts react-native-web's styles in the exported page, so that it is right before scripts run. */
function ExportedStyles() {
  const { id, textContent } = (StyleSheet as unknown as WebStyleSheet).getSheet();
  return <style id={id}>{textContent}</style>;
}

/** The app's links carry its language, which the phone's browser does not know. */
function followLinkLanguage(): void {
  const store = getDefaultStore();
  const address = new URL(location.href);
  const asked = languages.find((language) => language === address.searchParams.get("lang"));
  if (!asked) return;
  if (asked !== store.get(languageAtom)) store.set(chosenLanguageAtom, asked);
  // Or a reload would undo the language switch.
  address.searchParams.delete("lang");
  history.replaceState(history.state, "", address);
}

export function SiteProvider({ children }: { children: ReactNode }): ReactNode {
  useServerInsertedHTML(() => <ExportedStyles />);
  useLayoutEffect(followLinkLanguage, []);
  return (
    <SafeAreaInsetsContext value={NO_INSETS}>
      <LanguageProvider>
        <DataProvider client="website">
          <div className="contents" {...tapListeners}>
            {children}
            <OverlayHost />
          </div>
        </DataProvider>
      </LanguageProvider>
    </SafeAreaInsetsContext>
  );
}
