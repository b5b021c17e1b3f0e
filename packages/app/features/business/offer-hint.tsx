import { useBilling } from "@dish/app/provider/billing/use-billing";
import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

export function OfferHint({
  message,
  onPress,
}: {
  message: string;
  onPress: () => void;
}): ReactNode {
  const { t } = useLingui();
  if (!useBilling()) return null;
  const action = (
    <Button variant="link" size="sm" onPress={onPress}>
      {t`See offers`}
    </Button>
  );
  return <Banner tone="teal" message={message} action={action} className="py-1 pr-0" />;
}
