import { useAccount } from "@dish/app/provider/session/hooks";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { sayWhoCame } from "@dish/domain/meets/endpoints";
import type { Meet, MeetMember } from "@dish/domain/meets/meet";
import { Button } from "@dish/ui/src/elements/button";
import { Chip, ChipGroup } from "@dish/ui/src/elements/chip";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { Text } from "@dish/ui/src/elements/text";
import { Switch } from "@dish/ui/src/elements/toggles";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useState } from "react";
import { View } from "react-native";
import { toggled } from "./toggled";

type Named = MeetMember & { id: string };

function WhoCameDialog({
  meet,
  people,
  onClose,
}: {
  meet: Meet;
  people: Named[];
  onClose: () => void;
}) {
  const { t } = useLingui();
  const ownId = useAccount().id;
  const [absentIds, setAbsentIds] = useState(meet.afterwards?.absentIds ?? []);
  const say = useApiMutation(sayWhoCame, { onSuccess: onClose });
  const ownFirst = [...people].sort(
    (one, other) => Number(other.id === ownId) - Number(one.id === ownId),
  );
  return (
    <ConfirmDialog
      open
      onClose={onClose}
      title={t`Who came?`}
      description={t`Nobody sees your answer, and your word alone marks nobody else.`}
      confirmLabel={t`Save my answer`}
      loading={say.isPending}
      onConfirm={() => say.mutate({ params: { id: meet.id }, body: { absentIds } })}
    >
      {ownFirst.map(({ id, displayName }) => (
        <Switch
          key={id}
          label={id === ownId ? t`I was there` : (displayName ?? "")}
          checked={!absentIds.includes(id)}
          onCheckedChange={() => setAbsentIds(toggled(absentIds, id))}
        />
      ))}
    </ConfirmDialog>
  );
}

/** One tap when all went well. */
export function WhoCame({ meet }: { meet: Meet }): ReactNode {
  const { t } = useLingui();
  const [isAnswering, setAnswering] = useState(false);
  const say = useApiMutation(sayWhoCame);
  const people = meet.members.filter((member): member is Named => member.id !== null);
  const isAnswered = Boolean(meet.afterwards?.absentIds);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-2">
      <Text variant={isAnswered ? "muted" : "label"} className="shrink">
        {isAnswered ? t`Thanks for saying who came.` : t`Who came?`}
      </Text>
      {isAnswered ? (
        <Button variant="link" size="sm" className="-mr-3" onPress={() => setAnswering(true)}>
          {t({ message: "Change", context: "verb" })}
        </Button>
      ) : (
        <ChipGroup label={t`Who came?`}>
          <Chip
            label={t`Everyone`}
            onPress={() => say.mutate({ params: { id: meet.id }, body: { absentIds: [] } })}
          />
          <Chip label={t`Not everyone`} onPress={() => setAnswering(true)} />
        </ChipGroup>
      )}
      {isAnswering && (
        <WhoCameDialog meet={meet} people={people} onClose={() => setAnswering(false)} />
      )}
    </View>
  );
}
