import { PlaceDialog } from "@dish/app/components/places/place-dialog";
import { useOnline } from "@dish/app/provider/network/use-online";
import { haptics } from "@dish/app/utils/haptics";
import { Button } from "@dish/ui/src/elements/button";
import { ProgressBar } from "@dish/ui/src/elements/progress-bar";
import { MapPin } from "@dish/ui/src/icons/map-pin";
import { Pencil } from "@dish/ui/src/icons/pencil";
import { RefreshCw } from "@dish/ui/src/icons/refresh-cw";
import { useLingui } from "@lingui/react/macro";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import type { ReviewDraft } from "./drafts";
import { placeMeal, progressAtom, sendReview } from "./send";

/** The upload's progress, or the one thing that gets a draft on its way. */
export function DraftNextStep({
  draft,
  onEdit,
}: {
  draft: ReviewDraft;
  onEdit: () => void;
}): ReactNode {
  const { t } = useLingui();
  const progress = useAtomValue(progressAtom)[draft.key];
  const online = useOnline();
  const [isPlacing, setPlacing] = useState(false);
  const look = { variant: "outline", size: "sm" } as const;

  if (progress !== undefined) {
    return <ProgressBar label={t`Sending`} value={progress} className="my-[18px]" />;
  }
  if (draft.stage === "queued") {
    const retry = async () => haptics[(await sendReview(draft.key)) ? "success" : "warning"]();
    return <Button {...look} icon={RefreshCw} onPress={retry}>{t`Retry`}</Button>;
  }
  if (draft.stage !== "needs_place") {
    const label = draft.stage === "needs_dish" ? t`Choose the dish` : t`Continue editing`;
    return (
      <Button {...look} icon={Pencil} onPress={onEdit}>
        {label}
      </Button>
    );
  }
  return (
    <>
      <Button {...look} icon={MapPin} disabled={!online} onPress={() => setPlacing(true)}>
        {t`Choose the place`}
      </Button>
      {isPlacing && (
        <PlaceDialog
          near={draft.values.photo?.taken?.position}
          onClose={() => setPlacing(false)}
          onPick={(place) => {
            setPlacing(false);
            void placeMeal(draft.meal, place);
          }}
        />
      )}
    </>
  );
}
