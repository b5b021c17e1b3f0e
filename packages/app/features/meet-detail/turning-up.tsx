import { useAccount } from "@dish/app/provider/session/hooks";
import { call } from "@dish/app/utils/api/call";
import { showFailure } from "@dish/app/utils/api/show-failure";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { copyText } from "@dish/app/utils/copy-text";
import { shareFile } from "@dish/app/utils/share-file";
import { getMeetCalendar, setAttendance } from "@dish/domain/meets/endpoints";
import { attendances, type MeetDetail } from "@dish/domain/meets/meet";
import { Button } from "@dish/ui/src/elements/button";
import { Card } from "@dish/ui/src/elements/card";
import { Chip, ChipGroup } from "@dish/ui/src/elements/chip";
import { Field } from "@dish/ui/src/elements/field";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { CalendarPlus } from "@dish/ui/src/icons/calendar-plus";
import { Copy } from "@dish/ui/src/icons/copy";
import { useLingui } from "@lingui/react/macro";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { attendanceNames } from "./attendance-names";
import { planText } from "./plan-text";

function AttendanceField({ meet }: { meet: MeetDetail }) {
  const { t } = useLingui();
  const account = useAccount();
  const tell = useApiMutation(setAttendance);
  const mine = meet.members.find(({ id }) => id === account.id)?.attendance;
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
  const account = useAccount();
  const addToCalendar = useMutation({
    mutationFn: async () => {
      const { fileName, content } = await call(getMeetCalendar, { params: { id: meet.id } });
      await shareFile({ name: fileName, mimeType: "text/calendar", content });
    },
    onError: showFailure,
  });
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
        <AttendanceField meet={meet} />
        <View className="flex-row flex-wrap gap-2">
          <Button
            variant="outline"
            size="sm"
            className="grow"
            icon={CalendarPlus}
            loading={addToCalendar.isPending}
            onPress={() => addToCalendar.mutate()}
          >
            {t`Add to calendar`}
          </Button>
          <Button
            variant="outline"
            size="sm"
            className="grow"
            icon={Copy}
            onPress={() =>
              copyText(planText(meet, account.id), t`Plan copied. Send it to someone you trust.`)
            }
          >
            {t`Copy my plan`}
          </Button>
        </View>
      </Card>
    </Section>
  );
}
