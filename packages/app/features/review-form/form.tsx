import { FormTextField } from "@dish/app/components/forms/form-text-field";
import { Page } from "@dish/app/components/page/page";
import type { ReviewDraft } from "@dish/app/components/review-drafts/drafts";
import type { Review } from "@dish/domain/reviews/review";
import { REVIEW_TEXT_LIMIT } from "@dish/domain/reviews/submission";
import { deviceDay } from "@dish/domain/time/days";
import { Banner } from "@dish/ui/src/elements/banner";
import { DayField } from "@dish/ui/src/elements/date-field";
import { CircleAlert } from "@dish/ui/src/icons/circle-alert";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Controller } from "react-hook-form";
import { ScrollView, View } from "react-native";
import { DishFields } from "./dish-fields";
import { PhotoField } from "./photo-field";
import { PlaceField } from "./place-field";
import { RatingField } from "./rating-field";
import { ResumedNote } from "./resumed-note";
import { SubmitFooter } from "./submit-footer";
import { useReveal } from "./use-reveal";
import { useReviewForm } from "./use-review-form";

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
  const { scrollRef, contentRef, reveal } = useReveal();
  const isPublished = edited?.status === "approved";
  const editTitle = edited?.status === "rejected" ? t`Mend and resend` : t`Edit my review`;

  return (
    <Page
      title={edited ? editTitle : t`New review`}
      scroll={false}
      footer={
        <SubmitFooter
          form={form}
          isEdit={Boolean(edited)}
          asksCuisine={suggestions.dishes.length === 0}
          onSubmit={submit}
        />
      }
    >
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} collapsable={false} className="gap-4 px-4 pt-1 pb-6">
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
          <RatingField form={form} reveal={reveal} />
          {isPublished ? (
            <Banner
              title={`${edited.dishName} · ${edited.placeName}`}
              message={t`Your published review stays up until this version is checked.`}
            />
          ) : (
            <>
              <PlaceField form={form} />
              <DishFields form={form} suggestions={suggestions.dishes} reveal={reveal} />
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
        </View>
      </ScrollView>
    </Page>
  );
}
