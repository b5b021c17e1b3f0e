import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { cancelMeet } from "@dish/domain/meets/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";

export function CancelButton({ meetId }: { meetId: string }): ReactNode {
  const { t } = useLingui();
  const [isAsking, setAsking] = useState(false);
  const cancel = useApiMutation(cancelMeet, { onSuccess: () => setAsking(false) });
  return (
    <>
      <Button variant="outline" className="grow px-2.5" onPress={() => setAsking(true)}>
        {t`Cancel meet`}
      </Button>
      <ConfirmDialog
        destructive
        open={isAsking}
        onClose={() => setAsking(false)}
        title={t`Cancel this meet?`}
        description={t`Everyone seated or invited is told, and guests get their join back. Paid invitations are refunded.`}
        confirmLabel={t`Yes, cancel it`}
        cancelLabel={t`Keep the meet`}
        loading={cancel.isPending}
        onConfirm={() => cancel.mutate({ params: { id: meetId } })}
      />
    </>
  );
}
