import { formatDate, formatTime } from "@dish/app/utils/format";
import { premiumOffers } from "@dish/domain/coins/prices";
import { FREE_JOINS } from "@dish/domain/meets/join-limit";
import { Banner } from "@dish/ui/src/elements/banner";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { Crown } from "@dish/ui/src/icons/crown";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";

interface LimitDialogProps {
  nextFreeJoinAt: string;
  onClose: () => void;
}

export function LimitDialog({ nextFreeJoinAt, onClose }: LimitDialogProps): ReactNode {
  const { t } = useLingui();
  const date = formatDate(nextFreeJoinAt);
  const time = formatTime(nextFreeJoinAt);
  const { coins } = premiumOffers.week;
  return (
    <ConfirmDialog
      open
      onClose={onClose}
      title={t`You have joined ${FREE_JOINS} meets in 30 days`}
      description={t`That is the limit without Premium. Your next free join is on ${date} at ${time}. Hosting is always free.`}
      confirmLabel={t`Get Premium`}
      cancelLabel={t`Not now`}
      onConfirm={() => {
        onClose();
        router.push("/shop?for=premium");
      }}
    >
      <Banner
        tone="gold"
        icon={Crown}
        title={t`Unlimited joins with Premium`}
        message={t`From ${coins} coins for a week, with tables of up to eight.`}
      />
    </ConfirmDialog>
  );
}
