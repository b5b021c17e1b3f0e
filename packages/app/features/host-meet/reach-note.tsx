import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import type { MeetForm } from "./form";
import { useProspects } from "./queries";

/** Above the last button, so that a host knows what to expect of an open table. */
export function ReachNote({ form }: { form: MeetForm }): ReactNode {
  const { t } = useLingui();
  const reach = useProspects(form).data?.reach;
  if (reach === undefined) return null;
  return (
    <Text variant="muted" className="text-center">
      {reach > 0
        ? t`${reach} or more people nearby could be invited`
        : t`Few people nearby can be invited yet. Share the link too.`}
    </Text>
  );
}
