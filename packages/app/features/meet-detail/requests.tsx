import { PersonAvatar } from "@dish/app/components/people/avatar";
import { recordWords } from "@dish/app/components/people/record-words";
import { TasteLine } from "@dish/app/components/taste/taste-line";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { haptics } from "@dish/app/utils/haptics";
import { acceptRequest, declineRequest } from "@dish/domain/meets/endpoints";
import type { Introduction, MeetDetail } from "@dish/domain/meets/meet";
import { Button } from "@dish/ui/src/elements/button";
import { Card } from "@dish/ui/src/elements/card";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { nameAndAgeWords } from "./words";

function RequestCard({ meetId, asker }: { meetId: string; asker: Introduction }) {
  const { t } = useLingui();
  const name = asker.displayName;
  const input = { params: { id: meetId, userId: asker.id } };
  const accept = useApiMutation(acceptRequest, { onSuccess: () => haptics.success() });
  const decline = useApiMutation(declineRequest);
  return (
    <Card className="gap-2 pt-1">
      <ListItem
        leading={<PersonAvatar person={asker} />}
        title={nameAndAgeWords(asker)}
        subtitle={recordWords(asker.record)}
        onPress={() => router.push(`/person/${asker.id}`)}
      />
      <TasteLine taste={asker.taste} />
      <View className="flex-row flex-wrap gap-2.5 pt-1">
        <Button
          variant="link"
          className="min-w-[45%] grow border border-primary"
          aria-label={t`Accept ${name}`}
          loading={accept.isPending}
          onPress={() => accept.mutate(input)}
        >
          {t`Accept`}
        </Button>
        <Button
          variant="outline"
          className="min-w-[45%] grow"
          aria-label={t`Not this time, ${name}`}
          loading={decline.isPending}
          onPress={() => decline.mutate(input)}
        >
          {t`Not this time`}
        </Button>
      </View>
    </Card>
  );
}

/** For the host of a date for two. */
export function Requests({ meet }: { meet: MeetDetail }): ReactNode {
  const { t } = useLingui();
  const count = meet.requests.length;
  if (count === 0) return null;
  return (
    <Section title={plural(count, { one: "# person asks to join", other: "# people ask to join" })}>
      <Text
        variant="muted"
        className="-mt-2"
      >{t`You choose. The others hear only that the seat is gone.`}</Text>
      {meet.requests.map((asker) => (
        <RequestCard key={asker.id} meetId={meet.id} asker={asker} />
      ))}
    </Section>
  );
}
