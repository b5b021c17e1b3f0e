import {
  type ClaimSubmission,
  claimSubmissionSchema,
  createClaim,
} from "@dish/domain/business/claims";
import { toast } from "@dish/ui/src/elements/toast";
import { useLingui } from "@lingui/react/macro";
import { type ApiForm, useApiForm } from "../../utils/forms/use-api-form";

export type ClaimForm = ApiForm<ClaimSubmission, ClaimSubmission>;

export function useClaimForm(placeId?: string): ClaimForm {
  const { t } = useLingui();
  const claim: ClaimForm = useApiForm({
    endpoint: createClaim,
    schema: claimSubmissionSchema,
    defaultValues: { placeId, note: "" },
    draftKey: `claim/${placeId ?? "any"}`,
    toInput: (body) => ({ body }),
    onSuccess: () => {
      claim.form.reset({ note: "" });
      toast.success(t`Claim sent. You will be told once it is checked.`);
    },
  });
  return claim;
}
