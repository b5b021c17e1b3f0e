import { FormTextField } from "@dish/app/components/forms/form-text-field";
import { useSchemaForm } from "@dish/app/utils/forms/use-schema-form";
import { reasonSchema } from "@dish/domain/moderation/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { PressableCard } from "@dish/ui/src/elements/card";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { Text } from "@dish/ui/src/elements/text";
import type { MessageDescriptor } from "@lingui/core";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useHotkeys } from "react-hotkeys-hook";
import { z } from "zod";
import { KeyCap } from "./key-cap";

const formSchema = z.object({ reason: reasonSchema });

interface ReasonDialogProps {
  /** Also the words on the button that sends a typed reason. */
  title: string;
  description: string;
  presets: MessageDescriptor[];
  sending?: boolean;
  onReason: (reason: string) => void;
  onClose: () => void;
}

/** A digit sends that preset at once. T goes to the field, where Enter sends what was typed. */
export function ReasonDialog({
  presets,
  sending,
  onReason,
  ...dialog
}: ReasonDialogProps): ReactNode {
  const { t } = useLingui();
  const form = useSchemaForm(formSchema, { defaultValues: { reason: "" }, mode: "onSubmit" });
  const send = (reason: string | undefined) => reason && !sending && onReason(reason);
  const sendTyped = form.handleSubmit(({ reason }) => send(reason));

  const digits = presets.map((_, index) => String(index + 1));
  useHotkeys(digits, (_, { hotkey }) => send(presets[digits.indexOf(hotkey)]?.message), {
    // French keyboards need Shift for a digit.
    ignoreModifiers: true,
    ignoreEventWhen: (event) => event.ctrlKey || event.metaKey || event.altKey,
  });
  useHotkeys("t", () => form.setFocus("reason"), { useKey: true, preventDefault: true });

  return (
    <Dialog open {...dialog}>
      {presets.map((preset, index) => (
        <PressableCard
          key={preset.id}
          className="flex-row items-center gap-3 py-2.5"
          onPress={() => send(preset.message)}
        >
          <KeyCap>{digits[index]}</KeyCap>
          <Text className="flex-1 text-sm">{t(preset)}</Text>
        </PressableCard>
      ))}
      <FormTextField
        control={form.control}
        name="reason"
        label={t`Another reason`}
        hint={t`Press T to type, then Enter to send.`}
        onSubmitEditing={() => sendTyped()}
      />
      <Button variant="destructive" loading={sending} onPress={() => sendTyped()}>
        {dialog.title}
      </Button>
    </Dialog>
  );
}
