import { DiscardDialog } from "@dish/app/components/review-drafts/discard-dialog";
import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";

export function ResumedNote({ onStartOver }: { onStartOver: () => void }): ReactNode {
  const { t } = useLingui();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <Banner
        tone="teal"
        className="py-0 pr-0"
        message={t`Your draft was kept.`}
        action={
          <Button variant="link" size="sm" onPress={() => setAsking(true)}>{t`Start over`}</Button>
        }
      />
      {isAsking && <DiscardDialog onConfirm={onStartOver} onClose={() => setAsking(false)} />}
    </>
  );
}
