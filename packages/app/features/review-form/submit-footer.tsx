import type { ReviewFormHandle } from "@dish/app/components/review-drafts/values";
import { useOnline } from "@dish/app/provider/network/use-online";
import { Button } from "@dish/ui/src/elements/button";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useFormState, useWatch } from "react-hook-form";

interface SubmitFooterProps {
  form: ReviewFormHandle;
  isEdit: boolean;
  isChecking: boolean;
  onSubmit: () => void;
}

export function SubmitFooter({
  form: { control },
  isEdit,
  isChecking,
  onSubmit,
}: SubmitFooterProps): ReactNode {
  const { t } = useLingui();
  const hasPhoto = useWatch({ control, name: "photo" }) !== null || isEdit;
  const { errors, isSubmitting, submitCount } = useFormState({ control });
  const online = useOnline();
  const marked = Object.keys(errors);

  function caption() {
    if (!hasPhoto) return t`Add a photo to submit`;
    if (submitCount > 0 && marked.length > 0) return t`Check the marked fields above`;
    return online ? t`Visible once checked` : t`Offline: it is saved here and sent later`;
  }

  return (
    <>
      <Button
        disabled={!hasPhoto}
        loading={isChecking || isSubmitting}
        onPress={onSubmit}
      >{t`Submit`}</Button>
      <Text variant="muted" className="text-center">
        {caption()}
      </Text>
    </>
  );
}
