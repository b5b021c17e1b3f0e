import { DraftNote } from "@dish/app/components/forms/draft-note";
import { FormTextField } from "@dish/app/components/forms/form-text-field";
import { useApiForm } from "@dish/app/utils/forms/use-api-form";
import { createReport, reasonSchema } from "@dish/domain/moderation/endpoints";
import type { ReportTargetType } from "@dish/domain/moderation/kinds";
import { Button } from "@dish/ui/src/elements/button";
import { Chip, ChipGroup } from "@dish/ui/src/elements/chip";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { toast } from "@dish/ui/src/elements/toast";
import { Checkbox } from "@dish/ui/src/elements/toggles";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";
import { z } from "zod";
import { reportWords } from "./reasons";
import { type Blockable, useBlock } from "./use-block";
import { useUnlockWarning } from "./use-unlock-warning";

interface ReportDialogProps {
  open: boolean;
  onClose: () => void;
  targetType: ReportTargetType;
  targetId: string;
  /** Whoever is behind the target, if the dialog should offer to block them too. */
  person?: Blockable | null;
  onBlocked?: () => void;
}

const schema = z.object({ reason: reasonSchema });

function ReportForm({ open, onClose, targetType, targetId, person, onBlocked }: ReportDialogProps) {
  const { t } = useLingui();
  const [alsoBlock, setAlsoBlock] = useState(false);
  const { block } = useBlock(person, onBlocked);
  const warning = useUnlockWarning(alsoBlock ? person?.id : undefined);
  const { form, submit, isSending, needsRetry, draft } = useApiForm({
    endpoint: createReport,
    schema,
    defaultValues: { reason: "" },
    draftKey: `report/${targetId}`,
    toInput: ({ reason }) => ({ body: { targetType, targetId, reason } }),
    onSuccess: () => {
      toast.success(t`Thank you. A moderator will look at it.`);
      if (alsoBlock) block();
      onClose();
    },
  });
  const { field } = useController({ control: form.control, name: "reason" });
  const { title, reasons } = reportWords[targetType];
  const choices = reasons.map((reason) => t(reason));
  const chosen = choices.find((choice) => field.value.startsWith(choice));
  const name = person?.displayName ?? "";

  function choose(choice: string) {
    if (chosen) field.onChange(choice + field.value.slice(chosen.length));
    else field.onChange(field.value ? `${choice}. ${field.value}` : choice);
  }

  return (
    <Dialog
      open={open}
      onClose={onClose}
      title={t(title)}
      description={
        targetType === "dish"
          ? t`Once a moderator confirms it, the dish leaves the map.`
          : t`Only moderators see who reported it.`
      }
      footer={
        <Button loading={isSending} onPress={submit}>
          {needsRetry ? t`Retry` : t`Send report`}
        </Button>
      }
    >
      <DraftNote draft={draft} />
      <ChipGroup label={t`Common reasons`}>
        {choices.map((choice) => (
          <Chip
            key={choice}
            label={choice}
            selected={choice === chosen}
            onPress={() => choose(choice)}
          />
        ))}
      </ChipGroup>
      <FormTextField control={form.control} name="reason" label={t`What is wrong?`} multiline />
      {person && (
        <Checkbox
          label={t`Also block ${name}`}
          hint={warning}
          checked={alsoBlock}
          onCheckedChange={setAlsoBlock}
        />
      )}
    </Dialog>
  );
}

export function ReportDialog(props: ReportDialogProps): ReactNode {
  return props.open ? <ReportForm key={props.targetId} {...props} /> : null;
}
