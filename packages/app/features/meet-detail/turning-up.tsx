import { startsWithin } from "@dish/app/components/meets/when";
import { useAccount } from "@dish/app/provider/session/hooks";
import { showFailure } from "@dish/app/utils/api/show-failure";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { useSingleMutation } from "@dish/app/utils/api/use-single-mutation";
import { setAttendance } from "@dish/domain/meets/endpoints";
import { attendances, type MeetDetail } from "@dish/domain/meets/meet";
import { ON_THE_WAY_MS } from "@dish/domain/meets/schedule";
import { Button } from "@dish/ui/src/elements/button";
import { Card } from "@dish/ui/src/elements/card";
import { Chip, ChipGroup } from "@dish/ui/src/elements/chip";
import { Field } from "@dish/ui/src/elements/field";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { CalendarPlus } from "@dish/ui/src/icons/calendar-plus";
import { Copy } from "@dish/ui/src/icons/copy";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { addToCalendar } from "./add-to-calendar";
import { attendanceNames } from "./attendance-names";
import { useCopyPlan } from "./plan-text";

function AttendanceField({ meet }: { meet: MeetDetail }) {
  const { t } = useLingui();
  const account = useAccount();
  const tell = useApiMutation(setAttendance);
  const stored = meet.members.find(({ id }) => id === account.id)?.attendance;
  // It is tapped at a door, on a poor signal, so it shows before the answer comes.
  const mine = tell.variables && !tell.isError ? tell.variables.body.attendance : stored;
  const label = t`Tell the table`;
  return (
    <Field label={label}>
      <ChipGroup label={label}>
        {attendances.map((each) => (
          <Chip
            key={each}
            label={t(attendanceNames[each])}
            selected={each === mine}
            onPress={() =>
              tell.mutate({
                params: { id: meet.id },
                body: { attendance: each === mine ? null : each },
              })
            }
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

export function TurningUp({ meet }: { meet: MeetDetail }): ReactNode {
  const { t } = useLingui();
  const copyPlan = useCopyPlan(meet);
  const adding = useSingleMutation({ mutationFn: addToCalendar, onError: showFailure });
  if (!meet.tableWord) return null;
  return (
    <Section title={t`Finding each other`} className="gap-2">
      <Card className="gap-3">
        <View className="items-center gap-0.5 rounded-lg bg-teal-soft p-3">
          <Text variant="muted">{t`Your table word`}</Text>
          <Text selectable className="font-bold text-2xl text-teal">
            {meet.tableWord}
          </Text>
          <Text variant="muted" className="text-center">
            {t`Only your table knows it. Say it on arriving.`}
          </Text>
        </View>
        {startsWithin(meet, ON_THE_WAY_MS) && <AttendanceField meet={meet} />}
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="outline"
            size="sm"
            className="grow"
            icon={CalendarPlus}
            loading={adding.isPending}
            onPress={() => adding.mutate(meet)}
          >
            {t`Add to calendar`}
          </Button>
          <Button variant="outline" size="sm" className="grow" icon={Copy} onPress={copyPlan}>
            {t`Copy my plan`}
          </Button>
        </View>
      </Card>
    </Section>
  );
}
