import { Button } from "@dish/ui/src/elements/button";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

export interface Paging {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  isFetchNextPageError: boolean;
  loadMore: () => void;
}

/** Pages a list that shares its scroll with other content. */
export function ShowMore({ query }: { query: Paging }): ReactNode {
  const { t } = useLingui();
  if (!query.hasNextPage) return null;
  return (
    <Button variant="outline" loading={query.isFetchingNextPage} onPress={query.loadMore}>
      {query.isFetchNextPageError ? t`Retry` : t`Show more`}
    </Button>
  );
}
