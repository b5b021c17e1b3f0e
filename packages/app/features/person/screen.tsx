import { Page } from "@dish/app/components/page/page";
import { PagedList } from "@dish/app/components/page/paged-list";
import { QueryView } from "@dish/app/components/page/query-view";
import { ReviewCard } from "@dish/app/components/reviews/review-card";
import { useAccount } from "@dish/app/provider/session/hooks";
import { hasCode } from "@dish/app/utils/api/api-error";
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
import { hasActions, ProfileActions } from "./actions";
import { ProfileHeader } from "./header";
import { SafetyMenu } from "./safety-menu";

function ProfileSkeleton() {
  return (
    <View className="gap-4 px-4 pt-1">
      <View className="flex-row items-center gap-4">
        <Skeleton className="h-[88px] w-[88px] rounded-full" />
        <Skeleton className="h-7 w-40" />
      </View>
      <Skeleton className="h-16" />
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
  const other = own || hasCode(profile.error, "not_found") ? undefined : profile.data;

  return (
    <Page
      title={t`Profile`}
      scroll={false}
      actions={other && <SafetyMenu person={other} />}
      footer={other && hasActions(other) && <ProfileActions person={other} />}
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
