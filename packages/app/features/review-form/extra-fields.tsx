import { asSentence, tagWord } from "@dish/app/components/dishes/facts";
import type { ReviewFormHandle } from "@dish/app/components/review-drafts/values";
import { formatFigure } from "@dish/app/utils/format";
import { type ReviewTag, reviewTags } from "@dish/domain/reviews/tags";
import { readPrice } from "@dish/domain/reviews/typed-price";
import { Button } from "@dish/ui/src/elements/button";
import { Chip, ChipGroup } from "@dish/ui/src/elements/chip";
import { Field } from "@dish/ui/src/elements/field";
import { TextField } from "@dish/ui/src/elements/text-field";
import { Tag } from "@dish/ui/src/icons/tag";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { useController } from "react-hook-form";

interface ExtraFieldsProps {
  form: ReviewFormHandle;
  currency: string | null | undefined;
}

function PriceField({ form, currency }: ExtraFieldsProps) {
  const { t } = useLingui();
  const { field, fieldState } = useController({ control: form.control, name: "price" });
  const [typed, setTyped] = useState(
    field.value ? formatFigure(field.value, { useGrouping: false }) : "",
  );
  const example = formatFigure(12.5, { minimumFractionDigits: 2 });
  return (
    <TextField
      ref={field.ref}
      label={currency ? t`Price paid (${currency})` : t`Price paid, in the local currency`}
      inputMode="decimal"
      maxLength={14}
      value={typed}
      error={fieldState.error && t`Enter an amount, such as ${example}.`}
      onChangeText={(text) => {
        setTyped(text);
        field.onChange(readPrice(text));
      }}
    />
  );
}

function TagsField({ form }: Pick<ExtraFieldsProps, "form">) {
  const { t } = useLingui();
  const { field } = useController({ control: form.control, name: "tags" });
  const chosen = field.value ?? [];
  const toggle = (tag: ReviewTag) =>
    field.onChange(reviewTags.filter((one) => chosen.includes(one) !== (one === tag)));
  return (
    <Field label={t`This dish is`} hint={t`Shown as what diners say, never as a guarantee.`}>
      <ChipGroup label={t`This dish is`}>
        {reviewTags.map((tag) => (
          <Chip
            key={tag}
            multiple
            label={asSentence(tagWord(tag))}
            selected={chosen.includes(tag)}
            onPress={() => toggle(tag)}
          />
        ))}
      </ChipGroup>
    </Field>
  );
}

/** Folded away while empty, so that they cost a review no tap. */
export function ExtraFields({ form, currency }: ExtraFieldsProps): ReactNode {
  const { t } = useLingui();
  const [isOpen, setOpen] = useState(() => {
    const { price, tags } = form.getValues();
    return Boolean(price || tags?.length);
  });
  if (!isOpen) {
    return (
      <Button
        variant="link"
        size="sm"
        icon={Tag}
        className="-ml-3 self-start"
        onPress={() => setOpen(true)}
      >
        {t`Add the price and tags`}
      </Button>
    );
  }
  return (
    <>
      <PriceField form={form} currency={currency} />
      <TagsField form={form} />
    </>
  );
}
