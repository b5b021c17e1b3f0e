import { Page } from "@dish/app/components/page/page";
import { PagedList } from "@dish/app/components/page/paged-list";
import { QueryView } from "@dish/app/components/page/query-view";
import { ReviewCard } from "@dish/app/components/reviews/review-card";
import { useAccount } from "@dish/app/provider/session/hooks";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { getProfile } from "@dish/domain/people/endpoints";
import { listPersonReviews } from "@dish/domain/reviews/endpoints";
import { Skeleton, SkeletonRows } from "@dish/ui/src/elements/skeleton";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ProfileHeader } from "./header";
import { SafetyMenu } from "./safety-menu";

function ProfileSkeleton() {
  return (
    <View className="gap-4 px-4 pt-1">
      <Skeleton className="h-32 w-32 self-center rounded-full" />
      <Skeleton className="h-7 w-40 self-center" />
      <Skeleton className="h-12" />
      <SkeletonRows count={3} />
    </View>
  );
}

export function PersonScreen(): ReactNode {
  const { t } = useLingui();
  const { id } = useLocalSearchParams<{ id: string }>();
  const own = useAccount().id === id;
  const profile = useApiQuery(getProfile, { params: { id } });
  const reviews = usePagedQuery(listPersonReviews, { params: { id } });

  return (
    <Page
      title={t`Profile`}
      scroll={false}
      actions={profile.data && !own ? <SafetyMenu person={profile.data} /> : null}
    >
      <QueryView query={profile} skeleton={<ProfileSkeleton />}>
        {(person) => (
          <PagedList
            query={reviews}
            ListHeaderComponent={<ProfileHeader person={person} own={own} />}
            renderItem={(review) => <ReviewCard review={review} heading="dish" />}
            empty={<Text variant="muted">{t`No published review yet.`}</Text>}
          />
        )}
      </QueryView>
    </Page>
  );
}
