import { FormTextField } from "@dish/app/components/forms/form-text-field";
import { reasonWords } from "@dish/app/components/moderation/reasons";
import { Page } from "@dish/app/components/page/page";
import type { ReviewDraft } from "@dish/app/components/review-drafts/drafts";
import { REVIEW_TEXT_LIMIT } from "@dish/domain/reviews/submission";
import type { Visit } from "@dish/domain/reviews/visit";
import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { DayField } from "@dish/ui/src/elements/date-field";
import { CircleAlert } from "@dish/ui/src/icons/circle-alert";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { Controller } from "react-hook-form";
import { ScrollView, View } from "react-native";
import { DishFields } from "./dish-fields";
import { ExtraFields } from "./extra-fields";
import { PhotoDayNote } from "./photo-day-note";
import { PhotoField } from "./photo-field";
import { PlaceField } from "./place-field";
import { RatingField } from "./rating-field";
import { ResumedNote } from "./resumed-note";
import { SubmitFooter } from "./submit-footer";
import { useReveal } from "./use-reveal";
import { useReviewForm } from "./use-review-form";

interface ReviewFormProps {
  draft: ReviewDraft;
  edited: Visit | undefined;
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
  const { form, suggestions, place, today, isChecking, save, submit } = useReviewForm(
    draft,
    onSubmitted,
  );
  const { scrollRef, contentRef, reveal } = useReveal();
  const lastSent = edited?.correction ?? edited;
  const [keepsDish, setKeepsDish] = useState(
    edited?.status === "approved" && edited.dishId === draft.values.dishId,
  );
  const editTitle = lastSent?.status === "rejected" ? t`Mend and resend` : t`Edit my review`;

  return (
    <Page
      title={edited ? editTitle : t`New review`}
      scroll={false}
      footer={
        <SubmitFooter
          form={form}
          isEdit={Boolean(edited)}
          isChecking={isChecking}
          onSubmit={submit}
        />
      }
    >
      <ScrollView ref={scrollRef} keyboardShouldPersistTaps="handled">
        <View ref={contentRef} collapsable={false} className="gap-4 px-4 pt-1 pb-6">
          {onStartOver && <ResumedNote draft={draft} onStartOver={onStartOver} />}
          {lastSent?.rejectionReason ? (
            <Banner
              tone="warning"
              icon={CircleAlert}
              title={t`Not published`}
              message={reasonWords(lastSent.rejectionReason)}
            />
          ) : null}
          <PhotoField form={form} draftKey={draft.key} edited={lastSent} beforePicking={save} />
          <PhotoDayNote form={form} today={today} />
          <RatingField form={form} reveal={reveal} />
          {edited && keepsDish ? (
            <Banner
              title={`${edited.dishName} · ${edited.placeName}`}
              message={
                edited.correction?.status === "pending"
                  ? t`You are continuing the edit that is being checked.`
                  : t`Your review stays as it is until this version is checked.`
              }
              action={
                <Button
                  variant="link"
                  size="sm"
                  onPress={() => setKeepsDish(false)}
                >{t`Change`}</Button>
              }
            />
          ) : (
            <>
              <PlaceField form={form} details={place} />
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
                max={today}
                error={fieldState.error?.message}
                onChange={field.onChange}
              />
            )}
          />
          <ExtraFields form={form} currency={place?.currency} />
        </View>
      </ScrollView>
    </Page>
  );
}
