import { CloserLine } from "@dish/app/components/achievements/closer-line";
import { abilitiesIn } from "@dish/app/components/meets/abilities";
import { AfterwardsCard } from "@dish/app/components/meets/afterwards-card";
import { useMeetOfRoute } from "@dish/app/components/meets/use-meet";
import { hasStarted } from "@dish/app/components/meets/when";
import { Page } from "@dish/app/components/page/page";
import { QueryView } from "@dish/app/components/page/query-view";
import { usePullToRefresh } from "@dish/app/components/page/use-pull-to-refresh";
import { isOver, type MeetDetail } from "@dish/domain/meets/meet";
import { meetTypeRules } from "@dish/domain/meets/types";
import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { ShieldCheck } from "@dish/ui/src/icons/shield-check";
import { useLingui } from "@lingui/react/macro";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { RefreshControl } from "react-native";
import { Booking } from "./booking";
import { ConfirmCard } from "./confirm-card";
import { Facts } from "./facts";
import { hasFooter, MeetFooter } from "./footer";
import { HeaderActions } from "./header-actions";
import { InviteButton } from "./invite-button";
import { MeetHeader } from "./meet-header";
import { Notices } from "./notices";
import { useCopyPlan } from "./plan-text";
import { Requests } from "./requests";
import { SeatAnswersCard } from "./seat-answers";
import { Table } from "./table";
import { TurningUp } from "./turning-up";
import { WhatToExpect } from "./what-to-expect";

function TellSomeone({ meet }: { meet: MeetDetail }) {
  const { t } = useLingui();
  const copyPlan = useCopyPlan(meet);
  return (
    <Banner
      tone="rose"
      icon={ShieldCheck}
      message={t`Tell someone where you will be`}
      action={<Button variant="ghost" size="sm" onPress={copyPlan}>{t`Copy`}</Button>}
    />
  );
}

function MeetBody({ meet }: { meet: MeetDetail }) {
  const { hosted } = useLocalSearchParams<{ hosted?: string }>();
  const { isOn, isOnTheWay, canInvite } = abilitiesIn(meet);
  const bringsRewardCloser = hosted && isOn && meetTypeRules[meet.type].counts;
  const hasSeat = isOn && meet.myRole !== null;
  return (
    <>
      <MeetHeader meet={meet} />
      {hasSeat && !hasStarted(meet) && <Booking meet={meet} />}
      <Notices meet={meet} />
      <ConfirmCard meet={meet} />
      <Requests meet={meet} />
      {hasSeat && meetTypeRules[meet.type].optIn && <TellSomeone meet={meet} />}
      {bringsRewardCloser ? <CloserLine counter="hosted" /> : null}
      {meet.state === "done" && meet.myRole && <AfterwardsCard meet={meet} />}
      {isOnTheWay && <TurningUp meet={meet} />}
      <Facts meet={meet} />
      {!isOver(meet.state) && <WhatToExpect meet={meet} />}
      <SeatAnswersCard meet={meet} />
      <Table meet={meet} />
      {isOnTheWay && canInvite && <InviteButton meetId={meet.id} variant="outline" size="sm" />}
      {!isOnTheWay && <TurningUp meet={meet} />}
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
