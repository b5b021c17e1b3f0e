import { type QueryState, QueryView } from "@dish/app/components/page/query-view";
import { Button } from "@dish/ui/src/elements/button";
import { Trans } from "@lingui/react/macro";
import type { ReactNode } from "react";

interface PagedRowsProps {
  query: QueryState<unknown> & {
    hasNextPage: boolean;
    isFetchingNextPage: boolean;
    loadMore: () => void;
  };
  empty: ReactNode;
  children: ReactNode;
}

export function PagedRows({ query, empty, children }: PagedRowsProps): ReactNode {
  return (
    <>
      <QueryView query={query} empty={empty}>
        {() => children}
      </QueryView>
      {query.hasNextPage && (
        <Button
          variant="outline"
          className="self-center"
          loading={query.isFetchingNextPage}
          onPress={query.loadMore}
        >
          <Trans>Show more</Trans>
        </Button>
      )}
    </>
  );
}
