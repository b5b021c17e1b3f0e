import { copyText } from "@dish/app/utils/copy-text";
import { t } from "@lingui/core/macro";

export async function shareLink(url: string): Promise<void> {
  await copyText(url, t`Link copied`);
}
