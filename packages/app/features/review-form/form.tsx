import type { Review } from "@dish/domain/reviews/review";
import { REVIEW_TEXT_LIMIT } from "@dish/domain/reviews/submission";
import { deviceDay } from "@dish/domain/time/days";
import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { DayField } from "@dish/ui/src/elements/date-field";
import { Text } from "@dish/ui/src/elements/text";
import { CircleAlert } from "@dish/ui/src/icons/circle-alert";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Controller, useFormState, useWatch } from "react-hook-form";
import { FormTextField } from "../../components/form-text-field";
import { Page } from "../../components/page";
import { useOnline } from "../../provider/network/use-online";
import { DishFields } from "./dish-fields";
import type { ReviewDraft } from "./drafts";
import { PhotoField } from "./photo-field";
import { PlaceField } from "./place-field";
import { RatingField } from "./rating-field";
import { ResumedNote } from "./resumed-note";
import { useReviewForm } from "./use-review-form";
import type { ReviewFormHandle } from "./values";

function Footer(props: { form: ReviewFormHandle; isEdit: boolean; onSubmit: () => void }) {
  const { t } = useLingui();
  const { control } = props.form;
  const hasPhoto = useWatch({ control, name: "photo" }) !== null || props.isEdit;
  const { errors, isSubmitting, submitCount } = useFormState({ control });
  const online = useOnline();

  function caption() {
    if (!hasPhoto) return t`Add a photo to submit`;
    if (submitCount > 0 && Object.keys(errors).length > 0) return t`Check the marked fields above`;
    return online ? t`Visible once checked` : t`Offline: it is saved here and sent later`;
  }

  return (
    <>
      <Button
        disabled={!hasPhoto}
        loading={isSubmitting}
        onPress={props.onSubmit}
      >{t`Submit`}</Button>
      <Text variant="muted" className="text-center">
        {caption()}
      </Text>
    </>
  );
}

interface ReviewFormProps {
  draft: ReviewDraft;
  edited: Review | undefined;
  /** Given when the form took up an unfinished draft. */
  onStartOver: (() => void) | undefined;
  onSubmitted: (draft: ReviewDraft) => void;
}

export function ReviewForm({
  draft,
  edited,
  onStartOver,
  onSubmitted,
}: ReviewFormProps): ReactNode {
  const { t } = useLingui();
  const { form, suggestions, save, submit } = useReviewForm(draft, onSubmitted);
  const isPublished = edited?.status === "approved";
  const editTitle = edited?.status === "rejected" ? t`Mend and resend` : t`Edit my review`;

  return (
    <Page
      title={edited ? editTitle : t`New review`}
      className="max-w-xl"
      footer={<Footer form={form} isEdit={Boolean(edited)} onSubmit={submit} />}
    >
      {onStartOver && <ResumedNote onStartOver={onStartOver} />}
      {edited?.rejectionReason ? (
        <Banner
          tone="warning"
          icon={CircleAlert}
          title={t`Not published`}
          message={edited.rejectionReason}
        />
      ) : null}
      <PhotoField form={form} draftKey={draft.key} edited={edited} beforePicking={save} />
      <RatingField form={form} />
      {isPublished ? (
        <Banner
          title={`${edited.dishName} · ${edited.placeName}`}
          message={t`Your published review stays up until this version is checked.`}
        />
      ) : (
        <>
          <PlaceField form={form} />
          <DishFields form={form} suggestions={suggestions.dishes} />
        </>
      )}
      <FormTextField
        multiline
        control={form.control}
        name="text"
        label={t`Your words (optional)`}
        placeholder={t`What made it good?`}
        limit={REVIEW_TEXT_LIMIT}
      />
      <Controller
        control={form.control}
        name="eatenOn"
        render={({ field, fieldState }) => (
          <DayField
            label={t`Day of the meal`}
            value={field.value}
            max={deviceDay(new Date())}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </Page>
  );
}
