import { Page } from "@dish/app/components/page/page";
import { PagedList } from "@dish/app/components/page/paged-list";
import { PersonRow } from "@dish/app/components/people/row";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { listMutualInterests, listReceivedInterests } from "@dish/domain/people/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { Chip, ChipGroup } from "@dish/ui/src/elements/chip";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { Camera } from "@dish/ui/src/icons/camera";
import { Crown } from "@dish/ui/src/icons/crown";
import { Heart } from "@dish/ui/src/icons/heart";
import { Lock } from "@dish/ui/src/icons/lock";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

function Locked({ count }: { count: number }) {
  const { t } = useLingui();
  return (
    <EmptyState
      icon={Lock}
      tone="gold"
      title={plural(count, {
        one: "# person is interested in you",
        other: "# people are interested in you",
      })}
      message={t`Premium shows who. Mutual interest is always shown, with or without it.`}
    >
      <Button
        icon={Crown}
        onPress={() => router.push("/shop?for=premium")}
      >{t`Get Premium`}</Button>
    </EmptyState>
  );
}

function Received() {
  const { t } = useLingui();
  const received = usePagedQuery(listReceivedInterests);
  const count = received.data?.pages[0]?.count ?? 0;
  const nobody = (
    <EmptyState
      icon={Heart}
      tone="rose"
      title={t`Nobody yet`}
      message={t`People get to know you through your reviews. Post a few, and add a bio.`}
    >
      <Button icon={Camera} onPress={() => router.push("/review/new")}>{t`Rate a dish`}</Button>
    </EmptyState>
  );
  return (
    <PagedList
      query={received}
      gap={0}
      renderItem={(person) => <PersonRow person={person} />}
      empty={count > 0 ? <Locked count={count} /> : nobody}
    />
  );
}

function Mutual() {
  const { t } = useLingui();
  return (
    <PagedList
      query={usePagedQuery(listMutualInterests)}
      gap={0}
      renderItem={(person) => <PersonRow person={person} />}
      empty={
        <EmptyState
          icon={Heart}
          tone="rose"
          title={t`No mutual interest yet`}
          message={t`Open a reviewer’s profile and tap “I’m interested”. If they do the same, you can plan a meet.`}
        />
      }
    />
  );
}

export function InterestedScreen(): ReactNode {
  const { t } = useLingui();
  const [mutual, setMutual] = useState(false);
  return (
    <Page title={t`Who’s interested`} backTo="/profile" scroll={false}>
      <ChipGroup label={t`Who’s interested`} className="px-4 pb-2">
        <Chip label={t`Interested in you`} selected={!mutual} onPress={() => setMutual(false)} />
        <Chip label={t`Mutual interest`} selected={mutual} onPress={() => setMutual(true)} />
      </ChipGroup>
      {mutual ? <Mutual /> : <Received />}
    </Page>
  );
}
