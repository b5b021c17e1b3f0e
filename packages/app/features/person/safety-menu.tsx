import { goBack } from "@dish/app/components/page/back-button";
import { BlockDialog } from "@dish/app/components/safety/block-dialog";
import { ReportDialog } from "@dish/app/components/safety/report-dialog";
import type { Person } from "@dish/domain/people/person";
import { ActionMenu } from "@dish/ui/src/elements/action-menu";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Ban } from "@dish/ui/src/icons/ban";
import { Ellipsis } from "@dish/ui/src/icons/ellipsis";
import { Flag } from "@dish/ui/src/icons/flag";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";

export function SafetyMenu({ person }: { person: Person }): ReactNode {
  const { t } = useLingui();
  const [shown, setShown] = useState<"menu" | "report" | "block">();
  const onClose = () => setShown(undefined);
  const dialog = { person, onClose, onBlocked: () => goBack() };

  return (
    <>
      <IconButton icon={Ellipsis} label={t`Report or block`} onPress={() => setShown("menu")} />
      <ActionMenu
        open={shown === "menu"}
        onClose={onClose}
        title={person.displayName}
        actions={[
          { label: t`Report`, icon: Flag, onPress: () => setShown("report") },
          { label: t`Block`, icon: Ban, destructive: true, onPress: () => setShown("block") },
        ]}
      />
      <ReportDialog open={shown === "report"} targetType="user" targetId={person.id} {...dialog} />
      <BlockDialog open={shown === "block"} {...dialog} />
    </>
  );
}
