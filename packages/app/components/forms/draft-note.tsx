import type { KeptDraft } from "@dish/app/utils/forms/use-form-draft";
import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

/** Goes at the top of every form that keeps a draft. */
export function DraftNote({ draft }: { draft: KeptDraft | undefined }): ReactNode {
  const { t } = useLingui();
  if (!draft) return null;
  const { restore, discard } = draft;
  return (
    <Banner
      tone="teal"
      className="py-1 pr-0"
      message={restore ? t`You left a draft here.` : t`This is your draft. It is not saved yet.`}
      action={
        <View className="flex-row">
          {restore && <Button variant="link" size="sm" onPress={restore}>{t`Restore`}</Button>}
          <Button variant="link" size="sm" onPress={discard}>{t`Discard`}</Button>
        </View>
      }
    />
  );
}
