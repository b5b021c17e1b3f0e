import { Notice } from "@dish/app/components/sign-in/notice";
import { refetchScreens } from "@dish/app/provider/query/client";
import { updateRequiredAtom } from "@dish/app/provider/session/state";
import { Button } from "@dish/ui/src/elements/button";
import { Download } from "@dish/ui/src/icons/download";
import { useLingui } from "@lingui/react/macro";
import { useSetAtom } from "jotai";
import type { ReactNode } from "react";

export function UpdateRequired(): ReactNode {
  const { t } = useLingui();
  const setUpdateRequired = useSetAtom(updateRequiredAtom);

  function checkAgain() {
    setUpdateRequired(false);
    refetchScreens();
  }

  return (
    <Notice
      icon={Download}
      title={t`Please update the app`}
      message={t`This version is too old for the server. Install the latest one, and your account and drafts will still be here.`}
    >
      <Button variant="outline" onPress={checkAgain}>{t`Check again`}</Button>
    </Notice>
  );
}
