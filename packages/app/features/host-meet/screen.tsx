import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { useApiForm } from "@dish/app/utils/forms/use-api-form";
import { haptics } from "@dish/app/utils/haptics";
import { hostMeet } from "@dish/domain/meets/endpoints";
import { getProfile } from "@dish/domain/people/endpoints";
import { useLingui } from "@lingui/react/macro";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { type MeetPreset, meetFormSchema, newMeetValues } from "./form";
import { limitsOf } from "./limits";
import { MeetSteps } from "./steps";

const schema = meetFormSchema();

export function HostMeetScreen(): ReactNode {
  const { t } = useLingui();
  const preset = useLocalSearchParams<MeetPreset>();
  const { dishId, withUserId } = preset;
  const name = useApiQuery(
    getProfile,
    { params: { id: withUserId ?? "" } },
    { enabled: Boolean(withUserId) },
  ).data?.displayName;
  const hosting = useApiForm({
    endpoint: hostMeet,
    schema,
    defaultValues: newMeetValues(preset),
    draftKey: `meet/new/${dishId ?? ""}/${withUserId ?? ""}`,
    chosen: { dishId },
    toInput: (body) => ({ body }),
    onSuccess: ({ id }) => {
      haptics.success();
      router.replace(`/meet/${id}?hosted=1`);
    },
  });
  const planTitle = name ? t`Plan a meet with ${name}` : t`Plan a meet`;
  return (
    <MeetSteps
      {...hosting}
      title={withUserId ? planTitle : t`Host a meet`}
      submitLabel={withUserId ? t`Send the invitation` : t`Host this meet`}
      limits={limitsOf(undefined, withUserId)}
    />
  );
}
