import { List, type ListProps } from "@dish/ui/src/elements/list";
import { Spinner } from "@dish/ui/src/elements/spinner";
import { useLingui } from "@lingui/react/macro";
import { Fragment, type ReactElement, type ReactNode } from "react";
import { LoadFailure } from "./load-failure";
import { type QueryState, QueryView } from "./query-view";
import { usePullToRefresh } from "./use-pull-to-refresh";

interface PagedListProps<Item> extends Omit<ListProps<Item>, "data" | "renderItem"> {
  query: QueryState<unknown> & {
    items: Item[];
    loadMore: () => void;
    isFetchingNextPage: boolean;
    isFetchNextPageError: boolean;
  };
  renderItem: (item: Item) => ReactElement;
  empty: ReactNode;
  skeleton?: ReactNode;
}

/** A paged query as a list, with its states, pull to refresh, and more on reaching the end. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  skeleton,
  ...list
}: PagedListProps<Item>): ReactNode {
  const { t } = useLingui();
  const pull = usePullToRefresh(query.refetch);

  const footer = query.isFetchingNextPage ? (
    <Spinner label={t`Loading`} className="py-4" />
  ) : query.isFetchNextPageError ? (
    <LoadFailure error={query.error} onRetry={query.loadMore} />
  ) : null;

  return (
    <List
      data={query.items}
      keyExtractor={(item) => item.id}
      // The list reuses a row for another item, and with no key its open dialog would go with it.
      renderItem={({ item }) => <Fragment key={item.id}>{renderItem(item)}</Fragment>}
      onEndReached={query.loadMore}
      {...pull}
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={footer}
      {...list}
    />
  );
}
