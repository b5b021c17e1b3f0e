import { accountAtom } from "@dish/app/provider/kv/atoms";
import { ListCard } from "@dish/ui/src/elements/card";
import { Switch } from "@dish/ui/src/elements/toggles";
import { Store } from "@dish/ui/src/icons/store";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { useAtom } from "jotai";
import type { ReactNode } from "react";
import { LinkRow } from "./links";

const businessModeAtom = accountAtom("business-mode", false);

export function BusinessMode(): ReactNode {
  const { t } = useLingui();
  const [on, setOn] = useAtom(businessModeAtom);

  function toggle(checked: boolean) {
    setOn(checked);
    if (checked) router.push("/business");
  }

  return (
    <ListCard>
      <Switch
        label={t`Business mode`}
        hint={t`Replies, highlighted dishes and statistics`}
        checked={on}
        onCheckedChange={toggle}
      />
      {on && <LinkRow icon={Store} title={t`Manage your places`} href="/business" />}
    </ListCard>
  );
}

export function ClaimLink(): ReactNode {
  const { t } = useLingui();
  return (
    <ListCard>
      <LinkRow
        icon={Store}
        title={t`Own a restaurant?`}
        subtitle={t`Claim it to reply to reviews`}
        href="/claim"
      />
    </ListCard>
  );
}
