import { toast } from "@dish/ui/src/elements/toast";
import { t } from "@lingui/core/macro";
import { setStringAsync } from "expo-clipboard";

/** Puts the text on the clipboard, and says whether that worked. */
export async function copyText(text: string, confirmation: string): Promise<void> {
  if (await setStringAsync(text).catch(() => false)) toast.success(confirmation);
  else toast.error(t`This could not be copied.`);
}
