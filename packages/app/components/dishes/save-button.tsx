import { queryClient } from "@dish/app/provider/query/client";
import { request } from "@dish/app/utils/api/call";
import { queryKeyOf, toQueryOptions } from "@dish/app/utils/api/read-options";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { haptics } from "@dish/app/utils/haptics";
import { listSavedDishes, saveDish, unsaveDish } from "@dish/domain/dishes/endpoints";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Bookmark } from "@dish/ui/src/icons/bookmark";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";

/** Want to try is most needed with no network, so its copy follows each change, opened or not. */
function keepSavedOffline(): void {
  void queryClient.prefetchInfiniteQuery({
    queryKey: queryKeyOf(listSavedDishes, {}, "pages"),
    queryFn: ({ pageParam: cursor }) => request(listSavedDishes, { query: { cursor } }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: { nextCursor?: string }) => page.nextCursor,
    ...toQueryOptions({ keepOffline: true, staleTime: 0 }, listSavedDishes.shows),
  });
}

interface SaveButtonProps {
  dish: { id: string; saved?: boolean };
  variant?: "floating" | "ghost";
}

export function SaveButton({ dish, variant = "floating" }: SaveButtonProps): ReactNode {
  const { t } = useLingui();
  // Shown at once, and dropped when the server agrees or refuses.
  const [wanted, setWanted] = useState<boolean | null>(null);
  if (wanted === dish.saved) setWanted(null);
  const outcomes = { onSuccess: keepSavedOffline, onError: () => setWanted(null) };
  const save = useApiMutation(saveDish, outcomes);
  const unsave = useApiMutation(unsaveDish, outcomes);
  const isSaved = wanted ?? dish.saved ?? false;

  function toggle() {
    if (save.isPending || unsave.isPending) return;
    haptics.selection();
    setWanted(!isSaved);
    (isSaved ? unsave : save).mutate({ params: { id: dish.id } });
  }

  return (
    <IconButton
      variant={variant}
      icon={Bookmark}
      filled={isSaved}
      iconClassName={isSaved ? "text-primary" : "text-foreground"}
      label={isSaved ? t`Remove from Want to try` : t`Save to Want to try`}
      onPress={toggle}
    />
  );
}
