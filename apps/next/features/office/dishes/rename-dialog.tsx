import { cuisineName } from "@dish/app/components/cuisines/names";
import { FormTextField } from "@dish/app/components/forms/form-text-field";
import { useApiForm } from "@dish/app/utils/forms/use-api-form";
import { cuisines } from "@dish/domain/dishes/cuisines";
import type { Dish } from "@dish/domain/dishes/dish";
import { renameDish } from "@dish/domain/dishes/endpoints";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { Field, fieldBox } from "@dish/ui/src/elements/field";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

export function RenameDialog({ dish, onClose }: { dish: Dish; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { form, submit, isSending } = useApiForm({
    endpoint: renameDish,
    schema: renameDish.body,
    defaultValues: { name: dish.name, cuisine: dish.cuisine },
    toInput: (body) => ({ params: { id: dish.id }, body }),
    onSuccess: onClose,
  });
  return (
    <ConfirmDialog
      open
      title={t`Rename the dish`}
      description={t`New reviews that use the old name will still come to this dish.`}
      confirmLabel={t`Save`}
      loading={isSending}
      onConfirm={submit}
      onClose={onClose}
    >
      <FormTextField control={form.control} name="name" label={t`Name`} onSubmitEditing={submit} />
      <Field label={t`Cuisine`}>
        <select aria-label={t`Cuisine`} className={fieldBox()} {...form.register("cuisine")}>
          {cuisines.map((cuisine) => (
            <option key={cuisine} value={cuisine}>
              {cuisineName(cuisine)}
            </option>
          ))}
        </select>
      </Field>
    </ConfirmDialog>
  );
}
