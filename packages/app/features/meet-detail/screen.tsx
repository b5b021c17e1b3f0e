import { CloserLine } from "@dish/app/components/achievements/closer-line";
import { abilitiesIn } from "@dish/app/components/meets/abilities";
import { AfterwardsCard } from "@dish/app/components/meets/afterwards-card";
import { useMeetOfRoute } from "@dish/app/components/meets/use-meet";
import { Page } from "@dish/app/components/page/page";
import { QueryView } from "@dish/app/components/page/query-view";
import { usePullToRefresh } from "@dish/app/components/page/use-pull-to-refresh";
import { isOver, type MeetDetail } from "@dish/domain/meets/meet";
import { meetTypeRules } from "@dish/domain/meets/types";
import { HOUR_MS } from "@dish/domain/time/durations";
import { useLingui } from "@lingui/react/macro";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { RefreshControl } from "react-native";
import { Facts } from "./facts";
import { hasFooter, MeetFooter } from "./footer";
import { HeaderActions } from "./header-actions";
import { MeetHeader } from "./meet-header";
import { Notices } from "./notices";
import { Table } from "./table";
import { TurningUp } from "./turning-up";
import { WhatToExpect } from "./what-to-expect";

/** From then on, the table word and "Running late" are what a member opens the meet for. */
const ON_THE_WAY_MS = HOUR_MS;

function MeetBody({ meet }: { meet: MeetDetail }) {
  const { hosted } = useLocalSearchParams<{ hosted?: string }>();
  const bringsRewardCloser = hosted && abilitiesIn(meet).isOn && meetTypeRules[meet.type].counts;
  const isAtHand = Date.parse(meet.startsAt) - Date.now() < ON_THE_WAY_MS;
  return (
    <>
      <MeetHeader meet={meet} />
      <Notices meet={meet} />
      {bringsRewardCloser ? <CloserLine counter="hosted" /> : null}
      {meet.state === "done" && meet.myRole && <AfterwardsCard meet={meet} />}
      {isAtHand && <TurningUp meet={meet} />}
      <Facts meet={meet} />
      {!isOver(meet.state) && <WhatToExpect meet={meet} />}
      {!isAtHand && <TurningUp meet={meet} />}
      <Table meet={meet} />
    </>
  );
}

export function MeetScreen(): ReactNode {
  const { t } = useLingui();
  const query = useMeetOfRoute();
  const meet = query.data;
  const pull = usePullToRefresh(query.refetch);
  return (
    <Page
      title={t({ message: "Meet", context: "noun" })}
      backTo="/meets"
      actions={meet && <HeaderActions meet={meet} />}
      refreshControl={<RefreshControl {...pull} />}
      footer={meet && hasFooter(meet) && <MeetFooter meet={meet} />}
    >
      <QueryView query={query}>{(data) => <MeetBody meet={data} />}</QueryView>
    </Page>
  );
}
