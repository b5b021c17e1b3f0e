import { formatTime } from "@dish/app/utils/format";
import { OUTING_MINUTES } from "@dish/domain/meets/hosting";
import { addMs, MINUTE_MS } from "@dish/domain/time/durations";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Text } from "@dish/ui/src/elements/text";
import { Minus } from "@dish/ui/src/icons/minus";
import { Plus } from "@dish/ui/src/icons/plus";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useEffect } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";
import type { MeetForm } from "./form";
import { useChosenDish } from "./queries";

const STEP_MINUTES = 15;

/** Kept as a time after the start, so that it moves with the meal. */
export function OutingTime({ form }: { form: MeetForm }): ReactNode {
  const { t } = useLingui();
  const { control } = form;
  const { field } = useController({ control, name: "outingMinutes" });
  const [startsAt, title] = useWatch({ control, name: ["startsAt", "title"] });
  const timeZone = useChosenDish(form).data?.timeZone;
  const minutes = field.value;
  const needsTime = Boolean(title) && !minutes;

  useEffect(() => {
    if (needsTime) form.setValue("outingMinutes", OUTING_MINUTES.usual);
  }, [form, needsTime]);

  if (!minutes) return null;
  return (
    <View className="flex-row flex-wrap items-center gap-1">
      <Text variant="label" className="grow">{t`It starts at`}</Text>
      <IconButton
        icon={Minus}
        label={t`15 minutes earlier`}
        disabled={minutes - STEP_MINUTES < OUTING_MINUTES.least}
        onPress={() => field.onChange(minutes - STEP_MINUTES)}
      />
      <Text variant="strong" aria-live="polite">
        {formatTime(addMs(new Date(startsAt), minutes * MINUTE_MS), timeZone)}
      </Text>
      <IconButton
        icon={Plus}
        label={t`15 minutes later`}
        disabled={minutes + STEP_MINUTES > OUTING_MINUTES.most}
        onPress={() => field.onChange(minutes + STEP_MINUTES)}
      />
    </View>
  );
}
