import { sitePage } from "@dish/app/utils/api/site-page";
import { formatMoney } from "@dish/app/utils/format";
import { allowances } from "@dish/domain/business/plans";
import type { Product, SubscriptionProductId } from "@dish/domain/coins/products";
import { Button } from "@dish/ui/src/elements/button";
import { Card } from "@dish/ui/src/elements/card";
import { ExternalLink } from "@dish/ui/src/elements/external-link";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { Check } from "@dish/ui/src/icons/check";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { planNames } from "./plan-names";

interface OfferCardProps {
  plan: SubscriptionProductId;
  product: Product;
  isPaying: boolean;
  disabled: boolean;
  onPay: () => void;
}

export function OfferCard({ plan, product, isPaying, disabled, onPay }: OfferCardProps): ReactNode {
  const { t } = useLingui();
  const price = formatMoney(product.price, product.currency);
  const isMonthly = plan === "owner-monthly";
  const [free, most] = [allowances.free.highlights, allowances.subscribed.highlights];
  const benefits = [
    t`${most} highlights at each of your places, instead of ${free}`,
    t`12 months of statistics, instead of 30 days`,
  ];

  return (
    <Card role="group" aria-label={t(planNames[plan])}>
      <View>
        <Heading>{t(planNames[plan])}</Heading>
        <Text className="font-semibold text-teal">
          {isMonthly ? t`${price} a month` : t`${price} a year`}
        </Text>
      </View>
      {benefits.map((benefit) => (
        <View key={benefit} className="flex-row items-center gap-2">
          <Check size={18} className="text-teal" />
          <Text className="flex-1 text-sm">{benefit}</Text>
        </View>
      ))}
      <Text variant="muted">{t`Cancel at any time, and keep it until the end of the period paid for.`}</Text>
      <View className="-my-1 flex-row flex-wrap gap-x-4">
        <ExternalLink
          href={sitePage("/offers/terms")}
          className="text-sm"
        >{t`Terms of this offer`}</ExternalLink>
        <ExternalLink
          href={sitePage("/offers/privacy")}
          className="text-sm"
        >{t`Privacy policy`}</ExternalLink>
      </View>
      <Button
        variant={isMonthly ? "primary" : "outline"}
        loading={isPaying}
        disabled={disabled}
        onPress={onPay}
      >
        {t`Pay ${price}`}
      </Button>
    </Card>
  );
}
