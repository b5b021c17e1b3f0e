import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { CardList } from "./card-list";
import { JoinButtons } from "./join-buttons";
import { MeetCard } from "./meet-card";
import { useInvitations } from "./queries";
import { whyInvitedWords } from "./words";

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
