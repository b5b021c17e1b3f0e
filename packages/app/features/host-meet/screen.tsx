import { Page } from "@dish/app/components/page/page";
import { QueryView } from "@dish/app/components/page/query-view";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { useApiForm } from "@dish/app/utils/forms/use-api-form";
import { haptics } from "@dish/app/utils/haptics";
import { hostMeet } from "@dish/domain/meets/endpoints";
import { getProfile } from "@dish/domain/people/endpoints";
import type { Profile } from "@dish/domain/people/profile";
import { useLingui } from "@lingui/react/macro";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { hostingToSend, type MeetPreset, meetFormSchema, newMeetValues } from "./form";
import { limitsOf } from "./limits";
import { MeetSteps } from "./steps";

const schema = meetFormSchema();

function HostForm({ preset, companion }: { preset: MeetPreset; companion?: Profile }) {
  const { t } = useLingui();
  const { dishId, withUserId } = preset;
  const defaultValues = newMeetValues(preset, companion?.friend && !companion.mutualInterest);
  const hosting = useApiForm({
    endpoint: hostMeet,
    schema,
    defaultValues,
    draftKey: `meet/new/${dishId ?? ""}/${withUserId ?? ""}`,
    chosen: { dishId, type: preset.type ? defaultValues.type : undefined },
    toInput: (values) => ({ body: hostingToSend(values) }),
    onSuccess: ({ id }) => {
      haptics.success();
      router.replace(`/meet/${id}?hosted=1`);
    },
  });
  const name = companion?.displayName;
  return (
    <MeetSteps
      {...hosting}
      title={name ? t`Plan a meet with ${name}` : t`Host a meet`}
      submitLabel={name ? t`Send the invitation` : t`Host this meet`}
      limits={{ ...limitsOf(undefined, defaultValues.withUserId), companion }}
    />
  );
}

export function HostMeetScreen(): ReactNode {
  const { t } = useLingui();
  const preset = useLocalSearchParams<MeetPreset>();
  const id = preset.withUserId ?? "";
  const companion = useApiQuery(getProfile, { params: { id } }, { enabled: id !== "" });
  if (!id || companion.data) {
    return <HostForm key={`${preset.dishId}/${id}`} preset={preset} companion={companion.data} />;
  }
  return (
    <Page title={t`Plan a meet`} backTo="/meets">
      <QueryView query={companion}>{() => null}</QueryView>
    </Page>
  );
}
