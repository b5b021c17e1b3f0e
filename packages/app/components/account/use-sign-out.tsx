import { useReviewDrafts } from "@dish/app/components/review-drafts/drafts";
import { signOut } from "@dish/app/provider/session/session";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";

/** Signing out erases unsent reviews, so with any of those it asks first. Render `question`. */
export function useSignOut(): { signOut: () => void; question: ReactNode } {
  const { t } = useLingui();
  const count = useReviewDrafts().length;
  const [isAsking, setAsking] = useState(false);
  return {
    signOut: () => (count > 0 ? setAsking(true) : signOut()),
    question: (
      <ConfirmDialog
        destructive
        open={isAsking}
        title={plural(count, {
          one: "A review is not sent yet",
          other: "# reviews are not sent yet",
        })}
        description={t`Signing out erases from this device whatever has not been sent.`}
        confirmLabel={t`Sign out anyway`}
        onConfirm={signOut}
        onClose={() => setAsking(false)}
      />
    ),
  };
}
