import { CardList } from "@dish/app/components/meets/card-list";
import { JoinButtons } from "@dish/app/components/meets/join-buttons";
import { MeetCard } from "@dish/app/components/meets/meet-card";
import { wishWords } from "@dish/app/components/meets/words";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { listOwnMeets } from "@dish/domain/meets/endpoints";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";

/** Seats that one waits or has asked for. One that is being held can be taken here. */
export function Wishes(): ReactNode {
  const { t } = useLingui();
  const wishes = usePagedQuery(listOwnMeets, { query: { when: "waiting" } }, { staleTime: 0 });
  if (wishes.items.length === 0) return null;
  return (
    <Section title={t`Waiting for a seat`}>
      <CardList query={wishes} items={wishes.items} empty={null}>
        {(meet) => (
          <MeetCard meet={meet}>
            <Text variant="label">{wishWords(meet)}</Text>
            {meet.myWish?.state === "held" && (
              <JoinButtons
                size="sm"
                meet={meet}
                invitation={null}
                onJoined={() => router.push(`/meet/${meet.id}`)}
              />
            )}
          </MeetCard>
        )}
      </CardList>
    </Section>
  );
}
