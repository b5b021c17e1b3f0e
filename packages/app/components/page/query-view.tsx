import { SkeletonRows } from "@dish/ui/src/elements/skeleton";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { isMatching, match, P } from "ts-pattern";
import { LoadFailure } from "./load-failure";

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  isPaused: boolean;
  isFetching: boolean;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  skeleton?: ReactNode;
  /** Shown for a list with no items, paged or not, or whenever `isEmpty` says so. */
  empty?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  children: (data: Data) => ReactNode;
}

const noItems = P.union([], { items: [] }, { pages: P.array({ items: [] }) });

function hasNoItems(data: unknown): boolean {
  return isMatching(noItems, data);
}

/** One of loading, offline, failed, empty or the data. Data at hand outranks a failed refresh. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonRows />,
  empty,
  isEmpty = hasNoItems,
  children,
}: QueryViewProps<Data>): ReactNode {
  const { t } = useLingui();
  const { data, error, isPaused, isFetching } = query;
  if (data !== undefined) return empty !== undefined && isEmpty(data) ? empty : children(data);

  const retry = () => void query.refetch();
  return match({ error, isPaused, isFetching })
    .with({ isPaused: true }, () => <LoadFailure error={null} onRetry={retry} />)
    .with({ error: P.nonNullable, isFetching: false }, () => (
      <LoadFailure error={error} onRetry={retry} />
    ))
    .otherwise(() => (
      <View accessible role="progressbar" aria-label={t`Loading`}>
        {skeleton}
      </View>
    ));
}
