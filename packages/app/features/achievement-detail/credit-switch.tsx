import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { chooseCredit, getCredit } from "@dish/domain/achievements/endpoints";
import { Card } from "@dish/ui/src/elements/card";
import { Switch } from "@dish/ui/src/elements/toggles";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

export function CreditSwitch(): ReactNode {
  const { t } = useLingui();
  const saved = useApiQuery(getCredit).data;
  const choose = useApiMutation(chooseCredit);
  return (
    <Card>
      <Switch
        label={t`Name me on the dishes that I list`}
        hint={t`Members see “First rated by” and your name, while your review stands.`}
        checked={(choose.isPending ? choose.variables.body : saved)?.credited ?? false}
        disabled={!saved}
        onCheckedChange={(credited) => choose.mutate({ body: { credited } })}
      />
    </Card>
  );
}
