import { Page } from "@dish/app/components/page/page";
import { QueryView } from "@dish/app/components/page/query-view";
import { useAccount } from "@dish/app/provider/session/hooks";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { getBusiness } from "@dish/domain/business/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { SkeletonRows } from "@dish/ui/src/elements/skeleton";
import { Text } from "@dish/ui/src/elements/text";
import { Store } from "@dish/ui/src/icons/store";
import { useLingui } from "@lingui/react/macro";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { Desk } from "./desk";
import { SubscriptionStatus } from "./subscription-status";

const openClaims = () => router.navigate("/claim");

export function BusinessScreen(): ReactNode {
  const { t } = useLingui();
  const query = useApiQuery(getBusiness);
  const { placeId } = useLocalSearchParams();
  const isSuspended = useAccount().suspensionReason !== null;
  const skeleton = (
    <View className="p-4">
      <SkeletonRows />
    </View>
  );
  return (
    <Page
      title={t`Business mode`}
      backTo="/profile"
      scroll={false}
      actions={
        isSuspended ? undefined : (
          <IconButton icon={Store} label={t`Your claims`} className="-mr-2" onPress={openClaims} />
        )
      }
    >
      <QueryView query={query} skeleton={skeleton}>
        {(business) => {
          const place = business.places.find(({ id }) => id === placeId) ?? business.places[0];
          if (place && !isSuspended)
            return <Desk key={place.id} business={business} firstPlace={place} />;
          return (
            <ScrollView contentContainerClassName="gap-3 p-4">
              {business.subscription && <SubscriptionStatus subscription={business.subscription} />}
              {isSuspended ? (
                <Text variant="muted">{t`Business mode is closed while your account is suspended.`}</Text>
              ) : (
                <EmptyState
                  icon={Store}
                  title={t`No place yet`}
                  message={t`Business mode opens once your claim to a place is approved.`}
                >
                  <Button onPress={openClaims}>{t`Claim a place`}</Button>
                </EmptyState>
              )}
            </ScrollView>
          );
        }}
      </QueryView>
    </Page>
  );
}
