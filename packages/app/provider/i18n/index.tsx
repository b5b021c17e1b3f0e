import { messages as french } from "@dish/app/locales/compiled/fr";
import { currentLocale } from "@dish/app/utils/format";
import { KitLabels } from "@dish/ui/src/elements/labels";
import { i18n } from "@lingui/core";
import { type CompiledMessage, compileMessage } from "@lingui/message-utils/compileMessage";
import { I18nProvider } from "@lingui/react";
import { useLingui } from "@lingui/react/macro";
import { getDefaultStore } from "jotai";
import { type ReactNode, useLayoutEffect, useMemo } from "react";
import { declareLanguage } from "./device";
import { languageAtom } from "./language";

// English has no catalog: it stays in the code, and each message is compiled on first use.
const compiled = new Map<string, CompiledMessage>();
i18n.setMessagesCompiler((message) => {
  const result = compiled.get(message) ?? compileMessage(message);
  compiled.set(message, result);
  return result;
});
i18n.load({ en: {}, fr: french });
i18n.activate("en");

export function activateLanguage(): void {
  const language = getDefaultStore().get(languageAtom);
  i18n.activate(language);
  declareLanguage(language);
}

function followLanguage() {
  activateLanguage();
  return getDefaultStore().sub(languageAtom, activateLanguage);
}

function TranslatedKit({ children }: { children: ReactNode }) {
  const { t } = useLingui();
  const labels = useMemo(
    () => ({ close: t`Close`, cancel: t`Cancel`, done: t`Done`, locale: currentLocale() }),
    [t],
  );
  return <KitLabels value={labels}>{children}</KitLabels>;
}

export function LanguageProvider({ children }: { children: ReactNode }): ReactNode {
  // In an effect, because the website is first rendered at build time, where there is no device.
  useLayoutEffect(followLanguage, []);
  return (
    <I18nProvider i18n={i18n}>
      <TranslatedKit>{children}</TranslatedKit>
    </I18nProvider>
  );
}
