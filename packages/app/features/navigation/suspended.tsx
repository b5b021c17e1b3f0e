import { SuspensionReason } from "@dish/app/components/account/suspension-reason";
import { useSignOut } from "@dish/app/components/account/use-sign-out";
import { Notice } from "@dish/app/components/sign-in/notice";
import { Button } from "@dish/ui/src/elements/button";
import { ListCard } from "@dish/ui/src/elements/card";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Ban } from "@dish/ui/src/icons/ban";
import { Bell } from "@dish/ui/src/icons/bell";
import { Coins } from "@dish/ui/src/icons/coins";
import { Settings } from "@dish/ui/src/icons/settings";
import { Star } from "@dish/ui/src/icons/star";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";

export function Suspended({ reason }: { reason: string }): ReactNode {
  const { t } = useLingui();
  const { signOut, question } = useSignOut();
  return (
    <Notice
      icon={Ban}
      title={t`Your account is suspended`}
      message={t`A moderator decided this. You can still delete your reviews and, in Settings, download your data or close your account.`}
    >
      <SuspensionReason reason={reason} />
      <ListCard>
        <ListItem icon={Star} title={t`My reviews`} onPress={() => router.push("/my-reviews")} />
        <ListItem
          icon={Bell}
          title={t`Notifications`}
          onPress={() => router.push("/notifications")}
        />
        <ListItem
          icon={Coins}
          title={t`Coin history`}
          onPress={() => router.push("/coin-history")}
        />
        <ListItem icon={Settings} title={t`Settings`} onPress={() => router.push("/settings")} />
      </ListCard>
      <Button variant="ghost" onPress={signOut}>{t`Sign out`}</Button>
      {question}
    </Notice>
  );
}
