import { chosenLanguageAtom, languageNames } from "@dish/app/provider/i18n/language";
import { Button } from "@dish/ui/src/elements/button";
import { Languages } from "@dish/ui/src/icons/languages";
import { useLingui } from "@lingui/react/macro";
import { useSetAtom } from "jotai";
import type { ReactNode } from "react";

export function LanguageSwitch(): ReactNode {
  const { i18n } = useLingui();
  const other = i18n.locale === "fr" ? "en" : "fr";
  const choose = useSetAtom(chosenLanguageAtom);
  return (
    <Button variant="ghost" size="sm" icon={Languages} onPress={() => choose(other)}>
      <span lang={other}>{languageNames[other]}</span>
    </Button>
  );
}
