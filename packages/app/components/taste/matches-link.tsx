import { ListCard } from "@dish/ui/src/elements/card";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Sparkles } from "@dish/ui/src/icons/sparkles";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";

export function TasteMatchesRow(): ReactNode {
  const { t } = useLingui();
  return (
    <ListItem
      icon={Sparkles}
      title={t`People with your taste`}
      subtitle={t`They rate dishes as you do`}
      onPress={() => router.push("/taste-matches")}
    />
  );
}

export function TasteMatchesLink(): ReactNode {
  return (
    <ListCard>
      <TasteMatchesRow />
    </ListCard>
  );
}
