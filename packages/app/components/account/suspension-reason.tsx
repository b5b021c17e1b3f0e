import { reasonWords } from "@dish/app/components/moderation/reasons";
import { useServerInfo } from "@dish/app/utils/api/use-server-info";
import { Banner } from "@dish/ui/src/elements/banner";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

export function SuspensionReason({ reason }: { reason: string }): ReactNode {
  const { t } = useLingui();
  const contact = useServerInfo().data?.operator.contact;
  return (
    <>
      <Banner title={t`Reason`} message={reasonWords(reason)} />
      {contact ? (
        <Text variant="muted" selectable>
          {t`To appeal, contact ${contact}.`}
        </Text>
      ) : null}
    </>
  );
}
