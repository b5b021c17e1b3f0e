import { type QueryState, QueryView } from "@dish/app/components/page/query-view";
import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { SkeletonRows } from "@dish/ui/src/elements/skeleton";
import { CircleAlert } from "@dish/ui/src/icons/circle-alert";
import { WifiOff } from "@dish/ui/src/icons/wifi-off";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

interface SheetQueryProps {
  query: QueryState<unknown>;
  children: ReactNode;
}

/** A `QueryView` whose failure is one line high, so that the resting sheet shows its Retry. */
export function SheetQuery({ query, children }: SheetQueryProps): ReactNode {
  const { t } = useLingui();
  const { data, error, isPaused, isFetching } = query;
  if (data === undefined && (isPaused || (error && !isFetching))) {
    return (
      <Banner
        tone={isPaused ? "neutral" : "warning"}
        icon={isPaused ? WifiOff : CircleAlert}
        message={
          isPaused ? t`This will load once you are back online.` : t`This could not be loaded`
        }
        action={
          <Button variant="link" size="sm" onPress={() => void query.refetch()}>{t`Retry`}</Button>
        }
      />
    );
  }
  return (
    <QueryView query={query} skeleton={<SkeletonRows count={3} />}>
      {() => children}
    </QueryView>
  );
}
