import type { Reply } from "@dish/domain/business/endpoints";
import { Banner } from "@dish/ui/src/elements/banner";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

/** A reply that diners do not see. The review's own card shows an approved one. */
export function UnpublishedReply({ reply }: { reply: Reply }): ReactNode {
  const { t } = useLingui();
  if (reply.status === "approved") return null;
  const reason = reply.rejectionReason;
  const look = reason
    ? ({ tone: "warning", title: t`Your reply was refused: ${reason}` } as const)
    : ({ tone: "gold", title: t`Your reply, visible once checked` } as const);
  return <Banner {...look} message={reply.text} className="mt-3 rounded-lg" />;
}
