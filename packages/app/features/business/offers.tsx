import { QueryView } from "@dish/app/components/page/query-view";
import { useCheckout } from "@dish/app/provider/billing/use-checkout";
import { useProducts } from "@dish/app/provider/billing/use-products";
import { useServerInfo } from "@dish/app/utils/api/use-server-info";
import type { Plan } from "@dish/domain/business/plans";
import { subscriptionProductIds } from "@dish/domain/coins/products";
import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { toast } from "@dish/ui/src/elements/toast";
import { Info } from "@dish/ui/src/icons/info";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { ScrollView } from "react-native";
import { OfferCard } from "./offer-card";
import { SubscriptionStatus } from "./subscription-status";

export function Offers({ subscription }: Pick<Plan, "subscription">): ReactNode {
  const { t } = useLingui();
  const products = useProducts();
  const isDemo = useServerInfo().data?.billing === "local";
  const { buy, restore } = useCheckout(() => toast.success(t`You are subscribed.`));
  const notHeld = subscriptionProductIds.filter(
    (id) => subscription?.status !== "active" || id !== subscription.plan,
  );

  return (
    <ScrollView contentContainerClassName="gap-3 px-4 pt-1 pb-6">
      {subscription && <SubscriptionStatus subscription={subscription} />}
      <QueryView
        query={products}
        empty={
          <Banner
            icon={Info}
            message={t`This server sells no subscription. Replies, highlights and statistics stay free.`}
          />
        }
      >
        {(all) => (
          <>
            {isDemo && <Banner icon={Info} message={t`Demo: no money is taken.`} />}
            {notHeld.map((id) => {
              const product = all.find((each) => each.id === id);
              return (
                product && (
                  <OfferCard
                    key={id}
                    plan={id}
                    product={product}
                    isPaying={buy.isPending && buy.variables === id}
                    disabled={buy.isPending}
                    onPay={() => buy.mutate(id)}
                  />
                )
              );
            })}
            <Button
              variant="link"
              size="sm"
              loading={restore.isPending}
              onPress={() => restore.mutate()}
            >
              {t`Restore purchases`}
            </Button>
          </>
        )}
      </QueryView>
    </ScrollView>
  );
}
