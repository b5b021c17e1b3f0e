import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { haptics } from "@dish/app/utils/haptics";
import { saveDish, unsaveDish } from "@dish/domain/dishes/endpoints";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Bookmark } from "@dish/ui/src/icons/bookmark";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";

interface SaveButtonProps {
  dish: { id: string; saved?: boolean };
  variant?: "floating" | "ghost";
}

export function SaveButton({ dish, variant = "floating" }: SaveButtonProps): ReactNode {
  const { t } = useLingui();
  // Shown at once, and dropped when the server agrees or refuses.
  const [wanted, setWanted] = useState<boolean | null>(null);
  if (wanted === dish.saved) setWanted(null);
  const onError = () => setWanted(null);
  const save = useApiMutation(saveDish, { onError });
  const unsave = useApiMutation(unsaveDish, { onError });
  const isSaved = wanted ?? dish.saved ?? false;

  function toggle() {
    if (save.isPending || unsave.isPending) return;
    haptics.selection();
    setWanted(!isSaved);
    (isSaved ? unsave : save).mutate({ params: { id: dish.id } });
  }

  return (
    <IconButton
      variant={variant}
      icon={Bookmark}
      filled={isSaved}
      iconClassName={isSaved ? "text-primary" : "text-foreground"}
      label={isSaved ? t`Remove from Want to try` : t`Save to Want to try`}
      onPress={toggle}
    />
  );
}
