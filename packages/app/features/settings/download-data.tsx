import { call } from "@dish/app/utils/api/call";
import { showFailure } from "@dish/app/utils/api/show-failure";
import { shareFile } from "@dish/app/utils/share-file";
import { exportAccount } from "@dish/domain/account/endpoints";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Spinner } from "@dish/ui/src/elements/spinner";
import { Download } from "@dish/ui/src/icons/download";
import { useLingui } from "@lingui/react/macro";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";

async function downloadData(): Promise<void> {
  const data = await call(exportAccount);
  await shareFile({
    name: "dish-rating-social-data.json",
    mimeType: "application/json",
    content: JSON.stringify(data, null, 2),
  });
}

export function DownloadData(): ReactNode {
  const { t } = useLingui();
  const download = useMutation({ mutationFn: downloadData, onError: showFailure });
  return (
    <ListItem
      icon={Download}
      title={t`Download my data`}
      disabled={download.isPending}
      trailing={download.isPending ? <Spinner /> : null}
      onPress={() => download.mutate()}
    />
  );
}
