import { wipeCache } from "@dish/app/provider/query/client";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { blockPerson } from "@dish/domain/people/endpoints";
import { toast } from "@dish/ui/src/elements/toast";
import { useLingui } from "@lingui/react/macro";

export interface Blockable {
  id: string;
  displayName: string;
}

export function useBlock(
  person: Blockable | null | undefined,
  onBlocked?: () => void,
): { block: () => void; isBlocking: boolean } {
  const { t } = useLingui();
  const name = person?.displayName ?? "";
  const { mutate, isPending } = useApiMutation(blockPerson, {
    onSuccess: () => {
      toast.success(t`${name} is blocked.`);
      onBlocked?.();
      wipeCache();
    },
  });
  return {
    block: () => person && mutate({ body: { blockedId: person.id } }),
    isBlocking: isPending,
  };
}
