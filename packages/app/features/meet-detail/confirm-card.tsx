import { abilitiesIn } from "@dish/app/components/meets/abilities";
import { hasStarted, startsWithin } from "@dish/app/components/meets/when";
import { useAccount } from "@dish/app/provider/session/hooks";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { setAttendance } from "@dish/domain/meets/endpoints";
import type { MeetDetail } from "@dish/domain/meets/meet";
import { CONFIRM_BEFORE_MS, ON_THE_WAY_MS } from "@dish/domain/meets/schedule";
import { Button } from "@dish/ui/src/elements/button";
import { Text } from "@dish/ui/src/elements/text";
import { Check } from "@dish/ui/src/icons/check";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { LeaveButton } from "./leave-button";
import { termNames } from "./words";

/** Asks for a yes or the seat back: when the host has changed the plan, and on the last day. */
export function ConfirmCard({ meet }: { meet: MeetDetail }): ReactNode {
  const { t } = useLingui();
  const ownId = useAccount().id;
  const confirm = useApiMutation(setAttendance);
  const hasAnswered = meet.members.some(({ id, attendance }) => id === ownId && attendance);
  const isDue = startsWithin(meet, CONFIRM_BEFORE_MS) && !startsWithin(meet, ON_THE_WAY_MS);
  const changes = meet.changedTerms.map((term) => t(termNames[term])).join(", ");
  if (!abilitiesIn(meet).canLeave || hasStarted(meet)) return null;
  if (!changes && (hasAnswered || !isDue)) return null;
  return (
    <View className="gap-2 rounded-xl bg-gold-soft p-3">
      <Text variant="strong">{changes ? t`The host changed ${changes}` : t`Still coming?`}</Text>
      <Text className="text-sm">
        {changes
          ? t`If it no longer suits you, leaving costs you no join.`
          : t`Confirm, or free your seat for someone else.`}
      </Text>
      <View className="flex-row flex-wrap gap-2.5">
        <Button
          variant="outline"
          size="sm"
          icon={Check}
          className="min-w-[45%] grow"
          loading={confirm.isPending}
          onPress={() =>
            confirm.mutate({ params: { id: meet.id }, body: { attendance: "confirmed" } })
          }
        >
          {t`I’m coming`}
        </Button>
        <LeaveButton meet={meet} size="sm" className="min-w-[45%] grow" label={t`Free my seat`} />
      </View>
    </View>
  );
}
