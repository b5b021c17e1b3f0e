import { DraftNote } from "@dish/app/components/forms/draft-note";
import { FormTextField } from "@dish/app/components/forms/form-text-field";
import { useApiForm } from "@dish/app/utils/forms/use-api-form";
import {
  type AnsweredReview,
  putReply,
  REPLY_LIMIT,
  replySubmissionSchema,
} from "@dish/domain/business/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

export function ReplyDialog({
  review,
  onClose,
}: {
  review: AnsweredReview;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const { form, submit, isSending, needsRetry, draft } = useApiForm({
    endpoint: putReply,
    schema: replySubmissionSchema,
    defaultValues: { text: review.reply?.text ?? "" },
    draftKey: `reply/${review.id}`,
    toInput: (body) => ({ params: { id: review.id }, body }),
    onSuccess: onClose,
  });
  const name = review.author?.displayName ?? t`Former member`;
  const { placeName } = review;

  const footer = (
    <Button loading={isSending} onPress={submit}>
      {needsRetry ? t`Retry` : t`Send reply`}
    </Button>
  );
  return (
    <Dialog
      open
      onClose={onClose}
      title={t`Reply to ${name}`}
      description={review.text ?? undefined}
      footer={footer}
    >
      <DraftNote draft={draft} />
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
