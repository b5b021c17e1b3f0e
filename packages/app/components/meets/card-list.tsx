import { type QueryState, QueryView } from "@dish/app/components/page/query-view";
import { type Paging, ShowMore } from "@dish/app/components/page/show-more";
import { Skeleton } from "@dish/ui/src/elements/skeleton";
import { Fragment, type ReactNode, useState } from "react";
import { View } from "react-native";

const AT_A_TIME = 4;

interface CardListProps<Item> {
  query: QueryState<unknown> & Paging;
  items: Item[];
  empty: ReactNode;
  children: (item: Item) => ReactNode;
}

/** A few cards at a time, so that the sections below stay within reach. */
export function CardList<Item extends { id: string }>({
  query,
  items,
  empty,
  children,
}: CardListProps<Item>): ReactNode {
  const [shown, setShown] = useState(AT_A_TIME);

  function showMore() {
    if (shown + AT_A_TIME > items.length) query.loadMore();
    setShown(shown + AT_A_TIME);
  }

  return (
    <QueryView
      query={query}
      empty={empty}
      isEmpty={() => items.length === 0 && !query.hasNextPage}
      skeleton={<Skeleton className="h-32 rounded-xl" />}
    >
      {() => (
        <View className="gap-3">
          {items.slice(0, shown).map((item) => (
            <Fragment key={item.id}>{children(item)}</Fragment>
          ))}
          <ShowMore
            query={{
              ...query,
              hasNextPage: items.length > shown || query.hasNextPage,
              loadMore: showMore,
            }}
          />
        </View>
      )}
    </QueryView>
  );
}
