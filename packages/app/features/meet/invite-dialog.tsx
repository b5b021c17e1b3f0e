import { coinPrices } from "@dish/domain/coins/prices";
import { Dialog, type DialogProps } from "@dish/ui/src/elements/dialog";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useAccount } from "../../provider/session/hooks";
import { formatNumber } from "../../utils/format";

export function InviteDialog(
  props: Pick<DialogProps, "title" | "onClose" | "children">,
): ReactNode {
  const { t } = useLingui();
  const price = coinPrices.invite;
  const balance = formatNumber(useAccount().coins);
  return (
    <Dialog
      open
      description={t`An invitation costs ${price} coins, refunded if the meet is cancelled. You have ${balance}.`}
      {...props}
    />
  );
}
