import { useMeetOfRoute } from "@dish/app/components/meets/use-meet";
import { goBack } from "@dish/app/components/page/back-button";
import { Page } from "@dish/app/components/page/page";
import { QueryView } from "@dish/app/components/page/query-view";
import { showFailure } from "@dish/app/utils/api/show-failure";
import { useApiForm } from "@dish/app/utils/forms/use-api-form";
import { editMeet } from "@dish/domain/meets/endpoints";
import type { MeetDetail } from "@dish/domain/meets/meet";
import { toast } from "@dish/ui/src/elements/toast";
import { useLingui } from "@lingui/react/macro";
import { Redirect } from "expo-router";
import type { ReactNode } from "react";
import { hostingToSend, meetFormSchema, valuesOfMeet } from "./form";
import { limitsOf } from "./limits";
import { MeetSteps } from "./steps";

function EditForm({ meet, title }: { meet: MeetDetail; title: string }) {
  const { t } = useLingui();
  const limits = limitsOf(meet);
  const editing = useApiForm({
    endpoint: editMeet,
    schema: meetFormSchema(meet.startsAt),
    defaultValues: valuesOfMeet(meet),
    // A draft from before the first guest may hold changes that can no longer be made or undone.
    draftKey: `meet/${meet.id}/${limits.isLocked}`,
    toInput: (values) => ({ params: { id: meet.id }, body: hostingToSend(values) }),
    // The form is about to be replaced by a locked one, with none of its errors.
    handles: ["meet_locked"],
    onError: (error) => error.code === "meet_locked" && showFailure(error),
    onSuccess: () => {
      toast.success(t`Your changes are saved`);
      goBack(`/meet/${meet.id}`);
    },
  });
  return <MeetSteps {...editing} title={title} submitLabel={t`Save changes`} limits={limits} />;
}

export function EditMeetScreen(): ReactNode {
  const { t } = useLingui();
  const query = useMeetOfRoute();
  const title = t`Edit the meet`;
  const meet = query.data;
  if (meet && meet.myRole !== "host") return <Redirect href={`/meet/${meet.id}`} />;
  if (meet) return <EditForm key={String(limitsOf(meet).isLocked)} meet={meet} title={title} />;
  return (
    <Page title={title} backTo="/meets">
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}
