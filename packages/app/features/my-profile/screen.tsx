import { MeetPreferencesCard } from "@dish/app/components/meets/preferences-card";
import { NotificationsBell } from "@dish/app/components/notifications/bell";
import { useAccount } from "@dish/app/provider/session/hooks";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Screen } from "@dish/ui/src/elements/screen";
import { Settings } from "@dish/ui/src/icons/settings";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { BusinessMode, ClaimLink } from "./business-entry";
import { Figures } from "./figures";
import { Identity } from "./identity";
import { DishLinks, PeopleLinks, RewardLinks } from "./links";

export function MyProfileScreen(): ReactNode {
  const { t } = useLingui();
  const { ownsPlace } = useAccount();
  const actions = (
    <>
      <NotificationsBell />
      <IconButton
        icon={Settings}
        label={t`Settings`}
        className="-mr-2"
        onPress={() => router.push("/settings")}
      />
    </>
  );
  return (
    <Screen tab title={t`My profile`} actions={actions}>
      <Identity />
      <Figures />
      {ownsPlace && <BusinessMode />}
      <DishLinks />
      <PeopleLinks />
      <MeetPreferencesCard />
      <RewardLinks />
      {!ownsPlace && <ClaimLink />}
    </Screen>
  );
}
