import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { useServerInfo } from "@dish/app/utils/api/use-server-info";
import { formatDate } from "@dish/app/utils/format";
import { cancelSubscription } from "@dish/domain/business/endpoints";
import { allowances, type Plan } from "@dish/domain/business/plans";
import { Button } from "@dish/ui/src/elements/button";
import { Card } from "@dish/ui/src/elements/card";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { IconDisc } from "@dish/ui/src/elements/icon-disc";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Text } from "@dish/ui/src/elements/text";
import { BadgeCheck } from "@dish/ui/src/icons/badge-check";
import { Clock } from "@dish/ui/src/icons/clock";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { match } from "ts-pattern";
import { planNames } from "./plan-names";

export function SubscriptionStatus({
  subscription,
}: {
  subscription: NonNullable<Plan["subscription"]>;
}): ReactNode {
  const { t } = useLingui();
  const [isAsking, setAsking] = useState(false);
  const cancel = useApiMutation(cancelSubscription, { onSuccess: () => setAsking(false) });
  const isBilledByStore = useServerInfo().data?.billing === "store";
  const day = formatDate(subscription.renewsAt);
  const free = allowances.free.highlights;
  const state = match(subscription)
    .with({ status: "active" }, () => t`Active, and paid until ${day}.`)
    .with({ status: "past_due" }, () => t`It lapsed on ${day}, as no payment came.`)
    .with({ inForce: true }, () => t`Cancelled. It runs until ${day}.`)
    .otherwise(() => t`Cancelled. It ended on ${day}.`);

  return (
    <Card className="gap-1 pt-1">
      <ListItem
        title={t(planNames[subscription.plan])}
        subtitle={state}
        leading={
          subscription.inForce ? (
            <IconDisc icon={BadgeCheck} tone="teal" />
          ) : (
            <IconDisc icon={Clock} />
          )
        }
      />
      {subscription.status !== "cancelled" && (
        <Button variant="outline" size="sm" onPress={() => setAsking(true)}>
          {t`Cancel subscription`}
        </Button>
      )}
      <ConfirmDialog
        open={isAsking}
        onClose={() => setAsking(false)}
        title={t`Cancel your subscription?`}
        description={t`After ${day}, each place keeps its ${free} most reviewed highlights and 30 days of statistics.`}
        confirmLabel={t`Cancel subscription`}
        cancelLabel={t`Keep it`}
        destructive
        loading={cancel.isPending}
        onConfirm={() => cancel.mutate()}
      >
        {isBilledByStore && (
          <Text>{t`Cancel it in your app store too, or the store goes on billing you.`}</Text>
        )}
      </ConfirmDialog>
    </Card>
  );
}
