import { useAccount } from "@dish/app/provider/session/hooks";
import { formatFigure } from "@dish/app/utils/format";
import { coinPrices } from "@dish/domain/coins/prices";
import { Dialog, type DialogProps } from "@dish/ui/src/elements/dialog";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

export function InviteDialog(
  props: Pick<DialogProps, "title" | "onClose" | "children">,
): ReactNode {
  const { t } = useLingui();
  const price = coinPrices.invite;
  const balance = formatFigure(useAccount().coins);
  return (
    <Dialog
      open
      description={t`An invitation costs ${price} coins, refunded if the meet is cancelled. You have ${balance}.`}
      {...props}
    />
  );
}
