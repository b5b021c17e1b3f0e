import { DishRow } from "@dish/app/components/dishes/dish-row";
import { OfflineLabel } from "@dish/app/components/page/offline-label";
import { Page } from "@dish/app/components/page/page";
import { PagedList } from "@dish/app/components/page/paged-list";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { listSavedDishes } from "@dish/domain/dishes/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { Bookmark } from "@dish/ui/src/icons/bookmark";
import { MapIcon } from "@dish/ui/src/icons/map";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";

export function SavedScreen(): ReactNode {
  const { t } = useLingui();
  const saved = usePagedQuery(listSavedDishes, {}, { keepOffline: true });
  const onMap = saved.items.length > 0 && (
    <Button
      variant="link"
      size="sm"
      icon={MapIcon}
      onPress={() => router.dismissTo("/?saved=true&fit=true")}
    >
      {t`On the map`}
    </Button>
  );
  return (
    <Page title={t`Want to try`} scroll={false} actions={onMap}>
      <OfflineLabel className="mx-4 mb-2" />
      <PagedList
        query={saved}
        renderItem={(dish) => <DishRow dish={dish} />}
        empty={
          <EmptyState
            icon={Bookmark}
            title={t`Nothing saved yet`}
            message={t`Tap the bookmark on a dish.`}
          >
            <Button onPress={() => router.dismissTo("/")}>{t`Find a dish`}</Button>
          </EmptyState>
        }
      />
    </Page>
  );
}
