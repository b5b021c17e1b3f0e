import { type PagedQuery, usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { type ApiForm, useApiForm } from "@dish/app/utils/forms/use-api-form";
import {
  type ClaimSubmission,
  claimSubmissionSchema,
  createClaim,
  listOwnClaims,
} from "@dish/domain/business/claims";
import { toast } from "@dish/ui/src/elements/toast";
import { useLingui } from "@lingui/react/macro";
import { useState } from "react";

export interface Claims {
  sent: PagedQuery<typeof listOwnClaims>;
  draft: ApiForm<ClaimSubmission, ClaimSubmission>;
  /** The form is shown, in place of the claims already sent. */
  isWriting: boolean;
  write: () => void;
  /** Set where the form was opened from the list. */
  backToList: (() => void) | undefined;
}

/** Opens on the form unless there is a claim to follow: any claim, or one to `placeId` if given. */
export function useClaims(placeId?: string): Claims {
  const { t } = useLingui();
  const [askedForForm, setAskedForForm] = useState(false);
  const [hasSent, setHasSent] = useState(false);
  // The website gets no live events, so it asks again whenever the owner comes back to it.
  const sent = usePagedQuery(listOwnClaims, {}, { staleTime: 0 });
  const draft: Claims["draft"] = useApiForm({
    endpoint: createClaim,
    schema: claimSubmissionSchema,
    defaultValues: { placeId, note: "" },
    draftKey: `claim/${placeId ?? "any"}`,
    toInput: (body) => ({ body }),
    onSuccess: () => {
      draft.form.reset({ note: "" });
      setAskedForForm(false);
      setHasSent(true);
      toast.success(t`Claim sent. You will be told once it is checked.`);
    },
  });
  const hasOneToFollow = sent.items.some(
    (claim) => !placeId || hasSent || claim.placeId === placeId,
  );

  return {
    sent,
    draft,
    isWriting: askedForForm || (sent.data !== undefined && !hasOneToFollow),
    write: () => setAskedForForm(true),
    backToList: askedForForm ? () => setAskedForForm(false) : undefined,
  };
}
