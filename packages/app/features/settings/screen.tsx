import { CloseAccount } from "@dish/app/components/account/close-account";
import { useSignOut } from "@dish/app/components/account/use-sign-out";
import { Page } from "@dish/app/components/page/page";
import { useAccount } from "@dish/app/provider/session/hooks";
import { sitePage } from "@dish/app/utils/api/site-page";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { getBusiness } from "@dish/domain/business/endpoints";
import { Card, ListCard } from "@dish/ui/src/elements/card";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Section } from "@dish/ui/src/elements/section";
import { Ban } from "@dish/ui/src/icons/ban";
import { LogOut } from "@dish/ui/src/icons/log-out";
import { ShieldCheck } from "@dish/ui/src/icons/shield-check";
import { Store } from "@dish/ui/src/icons/store";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Linking } from "react-native";
import { About } from "./about";
import { DownloadData } from "./download-data";
import { LanguageChoice, NotificationsSwitch, UsageStatsSwitch } from "./preferences";

export function SettingsScreen(): ReactNode {
  const { t } = useLingui();
  const { suspensionReason, role } = useAccount();
  const subscription = useApiQuery(getBusiness).data?.subscription;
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
          {subscription ? (
            <ListItem
              icon={Store}
              title={t`Owner’s subscription`}
              onPress={() => router.push("/business?section=offers")}
            />
          ) : null}
          {role === "moderator" ? (
            <ListItem
              icon={ShieldCheck}
              title={t`Back office`}
              onPress={() => Linking.openURL(sitePage("/office"))}
            />
          ) : null}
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
