import {
  type AnsweredReview,
  deleteReply,
  putReply,
  REPLY_LIMIT,
  replySubmissionSchema,
} from "@dish/domain/business/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { FormTextField } from "../../components/form-text-field";
import { useApiMutation } from "../../utils/api/use-api-mutation";
import { useApiForm } from "../../utils/forms/use-api-form";

export function ReplyDialog({
  review,
  onClose,
}: {
  review: AnsweredReview;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const [isDeleting, setDeleting] = useState(false);
  const params = { id: review.id };
  const remove = useApiMutation(deleteReply, { onSuccess: onClose });
  const { form, submit, isSending, needsRetry } = useApiForm({
    endpoint: putReply,
    schema: replySubmissionSchema,
    defaultValues: { text: review.reply?.text ?? "" },
    draftKey: `reply/${review.id}`,
    toInput: (body) => ({ params, body }),
    onSuccess: onClose,
  });
  const name = review.author?.displayName ?? t`Former member`;
  const { placeName } = review;

  if (isDeleting) {
    return (
      <ConfirmDialog
        open
        onClose={() => setDeleting(false)}
        title={t`Delete your reply?`}
        description={t`Diners stop seeing it at once.`}
        confirmLabel={t`Delete reply`}
        destructive
        loading={remove.isPending}
        onConfirm={() => remove.mutate({ params })}
      />
    );
  }

  const footer = (
    <>
      <Button loading={isSending} onPress={submit}>
        {needsRetry ? t`Retry` : t`Send reply`}
      </Button>
      {review.reply && (
        <Button variant="outline" onPress={() => setDeleting(true)}>
          {t`Delete reply`}
        </Button>
      )}
    </>
  );
  return (
    <Dialog
      open
      onClose={onClose}
      title={t`Reply to ${name}`}
      description={review.text ?? undefined}
      footer={footer}
    >
      <FormTextField
        control={form.control}
        name="text"
        label={t`Your reply`}
        hint={t`Once checked, it appears under the review, signed ${placeName}.`}
        limit={REPLY_LIMIT}
        multiline
      />
    </Dialog>
  );
}
