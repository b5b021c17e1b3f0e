import { useSignOut } from "@dish/app/components/account/use-sign-out";
import { Notice } from "@dish/app/components/sign-in/notice";
import { useServerInfo } from "@dish/app/utils/api/use-server-info";
import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { Text } from "@dish/ui/src/elements/text";
import { Ban } from "@dish/ui/src/icons/ban";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";

export function Suspended({ reason }: { reason: string }): ReactNode {
  const { t } = useLingui();
  const contact = useServerInfo().data?.operator.contact;
  const { signOut, question } = useSignOut();
  return (
    <Notice
      icon={Ban}
      title={t`Your account is suspended`}
      message={t`A moderator decided this. You can still download your data or close your account in Settings.`}
    >
      <Banner title={t`Reason`} message={reason} />
      {contact ? (
        <Text variant="muted" selectable className="text-center">
          {t`To appeal, contact ${contact}.`}
        </Text>
      ) : null}
      <Button variant="outline" onPress={() => router.push("/settings")}>{t`Settings`}</Button>
      <Button variant="ghost" onPress={signOut}>{t`Sign out`}</Button>
      {question}
    </Notice>
  );
}
