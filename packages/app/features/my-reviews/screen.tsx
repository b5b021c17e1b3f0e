import { Page } from "@dish/app/components/page/page";
import { PagedList } from "@dish/app/components/page/paged-list";
import { useReviewDrafts } from "@dish/app/components/review-drafts/drafts";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { listOwnReviews } from "@dish/domain/reviews/endpoints";
import type { Review } from "@dish/domain/reviews/review";
import { Button } from "@dish/ui/src/elements/button";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Skeleton } from "@dish/ui/src/elements/skeleton";
import { Camera } from "@dish/ui/src/icons/camera";
import { Plus } from "@dish/ui/src/icons/plus";
import { useIsLargeText } from "@dish/ui/src/utils/large-text";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { type ReactNode, useMemo, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { diaryRows } from "./diary";
import { DiaryRowView } from "./diary-row";
import { ReviewActions } from "./review-actions";
import { Unsent } from "./unsent";

const WIDE_WINDOW = 600;

const skeleton = (
  <View className="flex-row gap-3">
    <Skeleton className="h-56 flex-1" />
    <Skeleton className="h-56 flex-1" />
  </View>
);

export function MyReviewsScreen(): ReactNode {
  const { t } = useLingui();
  const reviews = usePagedQuery(listOwnReviews, {}, { keepOffline: true });
  const drafts = useReviewDrafts();
  const usualColumns = useWindowDimensions().width >= WIDE_WINDOW ? 3 : 2;
  const columns = useIsLargeText() ? usualColumns - 1 : usualColumns;
  const rows = useMemo(() => diaryRows(reviews.items, columns), [reviews.items, columns]);
  const [opened, setOpened] = useState<Review>();
  const rate = () => router.push("/review/new");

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
      <PagedList
        query={{ ...reviews, items: rows }}
        gap={16}
        skeleton={skeleton}
        empty={empty}
        ListHeaderComponent={<Unsent drafts={drafts} />}
        renderItem={(row) => <DiaryRowView row={row} columns={columns} onOpen={setOpened} />}
      />
      {opened && <ReviewActions review={opened} onClose={() => setOpened(undefined)} />}
    </Page>
  );
}
