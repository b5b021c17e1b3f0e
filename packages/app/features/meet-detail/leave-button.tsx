import { hasStarted } from "@dish/app/components/meets/when";
import { goBack } from "@dish/app/components/page/back-button";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { leaveMeet } from "@dish/domain/meets/endpoints";
import type { MeetDetail } from "@dish/domain/meets/meet";
import { Button, type ButtonProps } from "@dish/ui/src/elements/button";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { toast } from "@dish/ui/src/elements/toast";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";

interface LeaveButtonProps extends Pick<ButtonProps, "size" | "className"> {
  meet: MeetDetail;
  label?: string;
}

export function LeaveButton({ meet, label, ...look }: LeaveButtonProps): ReactNode {
  const { t } = useLingui();
  const [isAsking, setAsking] = useState(false);
  const leave = useApiMutation(leaveMeet, {
    onSuccess: () => {
      setAsking(false);
      toast.success(t`You gave up your seat`);
      goBack("/meets");
    },
  });
  const guestWords =
    meet.changedTerms.length > 0 && !hasStarted(meet)
      ? t`Your seat opens for someone else. The plan changed, so you get your join back.`
      : t`Your seat opens for someone else. Without Premium, it still counts as one of your joins.`;
  return (
    <>
      <Button variant="outline" onPress={() => setAsking(true)} {...look}>
        {label ?? t({ message: "Leave", context: "a meet" })}
      </Button>
      <ConfirmDialog
        destructive
        open={isAsking}
        onClose={() => setAsking(false)}
        title={t`Leave this meet?`}
        description={meet.myRole === "guest" ? guestWords : t`The meet goes on with its host.`}
        confirmLabel={t`Give up my seat`}
        cancelLabel={t`Keep my seat`}
        loading={leave.isPending}
        onConfirm={() => leave.mutate({ params: { id: meet.id } })}
      />
    </>
  );
}
