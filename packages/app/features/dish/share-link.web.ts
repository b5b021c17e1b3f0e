import { t } from "@lingui/core/macro";
import { copyText } from "../../utils/copy-text";

export async function shareLink(url: string): Promise<void> {
  await copyText(url, t`Link copied`);
}
