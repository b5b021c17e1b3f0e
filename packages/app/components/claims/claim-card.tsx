import { reasonWords } from "@dish/app/components/moderation/reasons";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { type Claim, deleteClaim } from "@dish/domain/business/claims";
import { Badge } from "@dish/ui/src/elements/badge";
import { Button } from "@dish/ui/src/elements/button";
import { Card } from "@dish/ui/src/elements/card";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { Text } from "@dish/ui/src/elements/text";
import { BadgeCheck } from "@dish/ui/src/icons/badge-check";
import { CircleAlert } from "@dish/ui/src/icons/circle-alert";
import { Hourglass } from "@dish/ui/src/icons/hourglass";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

interface ClaimCardProps {
  claim: Claim;
  manage: ReactNode;
}

export function ClaimCard({ claim, manage }: ClaimCardProps): ReactNode {
  const { t } = useLingui();
  const [isAsking, setAsking] = useState(false);
  const remove = useApiMutation(deleteClaim, { onSuccess: () => setAsking(false) });
  const { id, status, placeName, rejectionReason } = claim;
  const reason = rejectionReason && reasonWords(rejectionReason);
  const looks = {
    pending: {
      badge: { tone: "gold", icon: Hourglass, label: t`Being checked` },
      removal: t`Withdraw the claim`,
      warning: t`Your proof is deleted. You can claim the place again later.`,
    },
    approved: {
      badge: { tone: "teal", icon: BadgeCheck, label: t`You are the owner` },
      removal: t`Give up this place`,
      warning: t`Your replies and highlights there are deleted, and someone else can claim it. A subscription is not cancelled.`,
    },
    rejected: {
      badge: { tone: "warning", icon: CircleAlert, label: t`Claim refused` },
      removal: t`Remove from the list`,
      warning: t`You can claim the place again, with another proof.`,
    },
  } as const;
  const { badge, removal, warning } = looks[status];

  return (
    <Card className="pb-1">
      <Badge {...badge} />
      <View>
        <Text variant="strong">{placeName}</Text>
        {claim.placeAddress ? <Text variant="muted">{claim.placeAddress}</Text> : null}
      </View>
      {reason ? <Text>{t`Reason: ${reason}`}</Text> : null}
      <View className="-mx-3 flex-row flex-wrap items-center justify-between">
        {status === "approved" && manage}
        <Button variant="ghost" size="sm" onPress={() => setAsking(true)}>
          {removal}
        </Button>
      </View>
      <ConfirmDialog
        open={isAsking}
        onClose={() => setAsking(false)}
        title={placeName}
        description={warning}
        confirmLabel={removal}
        destructive
        loading={remove.isPending}
        onConfirm={() => remove.mutate({ params: { id } })}
      />
    </Card>
  );
}
