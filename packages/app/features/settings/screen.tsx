import { CloseAccount } from "@dish/app/components/account/close-account";
import { useSignOut } from "@dish/app/components/account/use-sign-out";
import { Page } from "@dish/app/components/page/page";
import { useAccount } from "@dish/app/provider/session/hooks";
import { Card, ListCard } from "@dish/ui/src/elements/card";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Section } from "@dish/ui/src/elements/section";
import { Ban } from "@dish/ui/src/icons/ban";
import { LogOut } from "@dish/ui/src/icons/log-out";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { About } from "./about";
import { DownloadData } from "./download-data";
import { LanguageChoice, NotificationsSwitch, UsageStatsSwitch } from "./preferences";

export function SettingsScreen(): ReactNode {
  const { t } = useLingui();
  const { suspensionReason } = useAccount();
  const { signOut, question } = useSignOut();
  return (
    <Page title={t`Settings`} backTo="/profile" className="gap-6">
      <Card className="py-2">
        <NotificationsSwitch />
        <UsageStatsSwitch />
      </Card>
      <LanguageChoice />
      <Section title={t`Account`} className="gap-2">
        <ListCard>
          {suspensionReason ? null : (
            <ListItem
              icon={Ban}
              title={t`Blocked people`}
              onPress={() => router.push("/settings/blocked")}
            />
          )}
          <DownloadData />
          <ListItem icon={LogOut} title={t`Sign out`} trailing={null} onPress={signOut} />
          <CloseAccount />
        </ListCard>
      </Section>
      <About />
      {question}
    </Page>
  );
}
