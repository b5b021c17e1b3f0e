import { CardList } from "@dish/app/components/meets/card-list";
import { MeetCard } from "@dish/app/components/meets/meet-card";
import { useComingMeets } from "@dish/app/components/meets/queries";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { listOwnMeets } from "@dish/domain/meets/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { Section } from "@dish/ui/src/elements/section";
import { Utensils } from "@dish/ui/src/icons/utensils";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";

export function MyMeets(): ReactNode {
  const { t } = useLingui();
  const coming = useComingMeets();
  const past = usePagedQuery(listOwnMeets, { query: { when: "past" } });
  const hasPast = past.items.length > 0;
  const empty = (
    <EmptyState
      icon={Utensils}
      title={hasPast ? t`No meet coming up` : t`No meets yet — host one`}
      message={t`Pick a dish and a time. People nearby who like that food are invited for you.`}
      className="py-3"
    >
      <Button variant="outline" onPress={() => router.push("/meet/new")}>
        {t`Host a meet`}
      </Button>
    </EmptyState>
  );
  return (
    <>
      <Section title={t`My meets`}>
        <CardList query={coming} items={coming.items} empty={empty}>
          {(meet) => <MeetCard meet={meet} />}
        </CardList>
      </Section>
      {hasPast && (
        <Section title={t`Past and cancelled`}>
          <CardList query={past} items={past.items} empty={null}>
            {(meet) => <MeetCard meet={meet} />}
          </CardList>
        </Section>
      )}
    </>
  );
}
