import { DiscardDialog } from "@dish/app/components/review-drafts/discard-dialog";
import type { ReviewDraft } from "@dish/app/components/review-drafts/drafts";
import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";

export function ResumedNote({
  draft,
  onStartOver,
}: {
  draft: ReviewDraft;
  onStartOver: () => void;
}): ReactNode {
  const { t } = useLingui();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Banner
        tone="teal"
        className="py-0 pr-0"
        message={t`This is your draft. It has not been sent.`}
        action={
          <Button variant="link" size="sm" onPress={() => setAsking(true)}>{t`Discard`}</Button>
        }
      />
      {isAsking && (
        <DiscardDialog draft={draft} onConfirm={onStartOver} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
