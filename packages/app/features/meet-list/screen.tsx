import { MeetPreferencesCard } from "@dish/app/components/meets/preferences-card";
import { usePullToRefresh } from "@dish/app/components/page/use-pull-to-refresh";
import { TasteMatchesLink } from "@dish/app/components/taste/matches-link";
import { queryClient } from "@dish/app/provider/query/client";
import { Button } from "@dish/ui/src/elements/button";
import { Screen } from "@dish/ui/src/elements/screen";
import { Plus } from "@dish/ui/src/icons/plus";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { RefreshControl } from "react-native";
import { Invitations } from "./invitations";
import { LatestAfterwards } from "./latest-afterwards";
import { MyMeets } from "./my-meets";
import { OpenMeets } from "./open-meets";
import { ReminderCard } from "./reminder-card";
import { Wishes } from "./wishes";

export function MeetsScreen(): ReactNode {
  const { t } = useLingui();
  const pull = usePullToRefresh(() => queryClient.invalidateQueries());

  return (
    <Screen
      tab
      title={t`Meets`}
      actions={
        <Button size="sm" icon={Plus} onPress={() => router.push("/meet/new")}>
          {t({ message: "Host", context: "verb" })}
        </Button>
      }
      refreshControl={<RefreshControl {...pull} />}
      className="gap-5"
    >
      <ReminderCard />
      <Wishes />
      <LatestAfterwards />
      <MeetPreferencesCard onlyToAsk />
      <Invitations />
      <OpenMeets />
      <MyMeets />
      <TasteMatchesLink />
    </Screen>
  );
}
