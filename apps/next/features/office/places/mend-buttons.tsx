import { Button } from "@dish/ui/src/elements/button";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { CorrectDialog, type MendedPlace } from "./correct-dialog";
import { MergeDialog } from "./merge-dialog";

export function MendButtons({ place }: { place: MendedPlace }): ReactNode {
  const { t } = useLingui();
  const [dialog, setDialog] = useState<"correct" | "merge">();
  const close = () => setDialog(undefined);
  return (
    <>
      <Button
        variant="outline"
        size="sm"
        onPress={() => setDialog("correct")}
      >{t`Rename or move`}</Button>
      <Button variant="outline" size="sm" onPress={() => setDialog("merge")}>{t`Merge`}</Button>
      {dialog === "correct" && <CorrectDialog place={place} onClose={close} />}
      {dialog === "merge" && <MergeDialog place={place} onClose={close} />}
    </>
  );
}
