import { Page } from "@dish/app/components/page/page";
import { PagedList } from "@dish/app/components/page/paged-list";
import { useReviewDrafts } from "@dish/app/components/review-drafts/drafts";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { useDebounced } from "@dish/app/utils/use-debounced";
import { cuisineSchema } from "@dish/domain/dishes/cuisines";
import { getDiarySummary, listVisits } from "@dish/domain/reviews/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Skeleton } from "@dish/ui/src/elements/skeleton";
import { SearchField } from "@dish/ui/src/elements/text-field";
import { Camera } from "@dish/ui/src/icons/camera";
import { Plus } from "@dish/ui/src/icons/plus";
import { Search } from "@dish/ui/src/icons/search";
import { useIsLargeText } from "@dish/ui/src/utils/large-text";
import { useLingui } from "@lingui/react/macro";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { diaryRows } from "./diary";
import { DiaryRowView } from "./diary-row";
import { type DiaryFilter, Filters, isFiltered } from "./filters";
import { Unsent } from "./unsent";
import { VisitDialog } from "./visit-dialog";

const WIDE_WINDOW = 600;
const SEARCH_LIMIT = 100;

const skeleton = (
  <View className="flex-row gap-2 pt-2">
    <Skeleton className="aspect-square flex-1" />
    <Skeleton className="aspect-square flex-1" />
    <Skeleton className="aspect-square flex-1" />
  </View>
);

export function MyReviewsScreen(): ReactNode {
  const { t } = useLingui();
  const [typed, setTyped] = useState("");
  const { data: cuisine } = cuisineSchema.safeParse(useLocalSearchParams().cuisine);
  const [filter, setFilter] = useState<DiaryFilter>({ cuisine });
  const q = useDebounced(typed.trim()) || undefined;
  const isNarrowed = Boolean(q) || isFiltered(filter);
  const visits = usePagedQuery(
    listVisits,
    { query: { q, ...filter } },
    { keepOffline: !isNarrowed, keepPrevious: true },
  );
  const summary = useApiQuery(getDiarySummary, {}, { keepOffline: true }).data;
  const drafts = useReviewDrafts();
  const usualColumns = useWindowDimensions().width >= WIDE_WINDOW ? 4 : 3;
  const columns = useIsLargeText() ? usualColumns - 1 : usualColumns;
  const rows = useMemo(() => diaryRows(visits.items, columns), [visits.items, columns]);
  const [openedId, setOpenedId] = useState<string>();
  const opened = visits.items.find(({ visitId }) => visitId === openedId);
  const rate = () => router.push("/review/new");

  function showAll() {
    setTyped("");
    setFilter({});
  }

  const noMatch = (
    <EmptyState
      icon={Search}
      title={t`No meal matches`}
      message={t`Search by a dish, a place or your own words.`}
    >
      <Button variant="outline" onPress={showAll}>{t`Show all my meals`}</Button>
    </EmptyState>
  );
  const empty = drafts.length === 0 && (
    <EmptyState
      icon={Camera}
      title={t`Your food diary starts here`}
      message={t`Photograph a dish and give it stars. Everything you rate is kept on this page.`}
    >
      <Button icon={Camera} onPress={rate}>{t`Rate a dish`}</Button>
    </EmptyState>
  );

  return (
    <Page
      title={t`My reviews`}
      backTo="/profile"
      scroll={false}
      actions={<IconButton icon={Plus} label={t`New review`} className="-mr-2" onPress={rate} />}
    >
      {(isNarrowed || rows.length > 0 || Boolean(summary?.months.length)) && (
        <View className="gap-1.5 px-4 pt-1 pb-1">
          <SearchField
            label={t`Search my meals`}
            value={typed}
            maxLength={SEARCH_LIMIT}
            onChangeText={setTyped}
          />
          <Filters filter={filter} summary={summary} onChange={setFilter} />
        </View>
      )}
      <PagedList
        query={{ ...visits, items: rows }}
        gap={12}
        skeleton={skeleton}
        empty={isNarrowed ? noMatch : empty}
        ListHeaderComponent={<Unsent drafts={isNarrowed ? [] : drafts} />}
        renderItem={(row) => (
          <DiaryRowView
            row={row}
            columns={columns}
            months={isNarrowed ? undefined : summary?.months}
            onOpen={({ visitId }) => setOpenedId(visitId)}
          />
        )}
      />
      {opened && <VisitDialog visit={opened} onClose={() => setOpenedId(undefined)} />}
    </Page>
  );
}
