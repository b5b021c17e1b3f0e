import { CardList } from "@dish/app/components/meets/card-list";
import { JoinButtons } from "@dish/app/components/meets/join-buttons";
import { MeetCard } from "@dish/app/components/meets/meet-card";
import { useInvitations } from "@dish/app/components/meets/queries";
import { whyInvitedWords } from "@dish/app/components/meets/words";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";

export function Invitations(): ReactNode {
  const { t } = useLingui();
  const invitations = useInvitations();
  return (
    <Section title={t`Invitations`}>
      <CardList
        query={invitations}
        items={invitations.items}
        empty={
          <Text variant="muted">
            {t`None for now. They come when someone near you hosts a cuisine you like.`}
          </Text>
        }
      >
        {({ meet, ...invitation }) => (
          <MeetCard meet={meet}>
            <Text variant="muted">{whyInvitedWords(invitation, meet)}</Text>
            <JoinButtons
              size="sm"
              meet={meet}
              invitation={invitation}
              onJoined={() => router.push(`/meet/${meet.id}`)}
            />
          </MeetCard>
        )}
      </CardList>
    </Section>
  );
}
