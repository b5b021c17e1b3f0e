import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { getProfile } from "@dish/domain/people/endpoints";
import { useLingui } from "@lingui/react/macro";

/** What blocking this person would cost the viewer, if they paid to see the photo. */
export function useUnlockWarning(personId: string | undefined): string | undefined {
  const { t } = useLingui();
  const params = { id: personId ?? "" };
  const { data } = useApiQuery(getProfile, { params }, { enabled: personId !== undefined });
  return data?.photoUnlocked
    ? t`You unlocked their photo with coins. A block ends that for good, with no refund.`
    : undefined;
}
