import { reasonWords } from "@dish/app/components/moderation/reasons";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { type AnsweredReview, putReply } from "@dish/domain/business/endpoints";
import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

/** A reply that diners do not see. The review's own card shows an approved one. */
export function UnpublishedReply({ review }: { review: AnsweredReview }): ReactNode {
  const { t } = useLingui();
  const revert = useApiMutation(putReply);
  const { id, reply, ownerReply: published } = review;
  if (!reply || reply.status === "approved") return null;
  const reason = reply.rejectionReason && reasonWords(reply.rejectionReason);
  const look = reason
    ? ({
        tone: "warning",
        title: published
          ? t`Your change was refused: ${reason}`
          : t`Your reply was refused: ${reason}`,
      } as const)
    : ({ tone: "gold", title: t`Your reply, visible once checked` } as const);
  return (
    <>
      <Banner {...look} message={reply.text} className="mt-3 rounded-lg" />
      {published ? (
        <Button
          variant="outline"
          size="sm"
          className="mt-2"
          loading={revert.isPending}
          onPress={() => revert.mutate({ params: { id }, body: { text: published } })}
        >
          {t`Discard this change`}
        </Button>
      ) : null}
    </>
  );
}
