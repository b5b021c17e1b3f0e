import { Page } from "@dish/app/components/page/page";
import { QueryView } from "@dish/app/components/page/query-view";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { getBusiness } from "@dish/domain/business/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { SkeletonRows } from "@dish/ui/src/elements/skeleton";
import { Store } from "@dish/ui/src/icons/store";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Desk } from "./desk";
import { SubscriptionStatus } from "./subscription-status";

const openClaims = () => router.navigate("/claim");

export function BusinessScreen(): ReactNode {
  const { t } = useLingui();
  const query = useApiQuery(getBusiness);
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
        <IconButton icon={Store} label={t`Your claims`} className="-mr-2" onPress={openClaims} />
      }
    >
      <QueryView query={query} skeleton={skeleton}>
        {(business) =>
          business.places[0] ? (
            <Desk business={business} firstPlace={business.places[0]} />
          ) : (
            <View className="px-4">
              <EmptyState
                icon={Store}
                title={t`No place yet`}
                message={t`Business mode opens once your claim to a place is approved.`}
              >
                <Button onPress={openClaims}>{t`Claim a place`}</Button>
              </EmptyState>
              {business.subscription?.inForce && (
                <SubscriptionStatus subscription={business.subscription} />
              )}
            </View>
          )
        }
      </QueryView>
    </Page>
  );
}
