import { CloserLine } from "@dish/app/components/achievements/closer-line";
import { DishPhoto } from "@dish/app/components/dishes/dish-photo";
import { RatingStars } from "@dish/app/components/dishes/rating";
import { InviteMe } from "@dish/app/components/meets/invite-me";
import { goBack } from "@dish/app/components/page/back-button";
import { Page } from "@dish/app/components/page/page";
import { KeptPhotoView } from "@dish/app/components/photos/kept-photo-view";
import { positionOf } from "@dish/app/components/places/chosen-place";
import { DraftNextStep } from "@dish/app/components/review-drafts/draft-next-step";
import { type DraftState, stateOf } from "@dish/app/components/review-drafts/draft-state";
import { type ReviewDraft, useReviewDrafts } from "@dish/app/components/review-drafts/drafts";
import { waitingPhotos } from "@dish/app/components/review-drafts/photo-drafts";
import { progressAtom } from "@dish/app/components/review-drafts/send";
import type { ReviewValues } from "@dish/app/components/review-drafts/values";
import type { Review } from "@dish/domain/reviews/review";
import { Button } from "@dish/ui/src/elements/button";
import { Card } from "@dish/ui/src/elements/card";
import { IconDisc } from "@dish/ui/src/elements/icon-disc";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { Check } from "@dish/ui/src/icons/check";
import { Images } from "@dish/ui/src/icons/images";
import { Plus } from "@dish/ui/src/icons/plus";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { View } from "react-native";

function Summary({ values, edited }: { values: ReviewValues; edited: Review | undefined }) {
  const { photo, dishName, place, rating } = values;
  return (
    <Card className="w-full max-w-md gap-0 self-center overflow-hidden p-0">
      {photo && <KeptPhotoView photo={photo} alt="" className="rounded-none" />}
      {!photo && edited?.photoUrl && (
        <DishPhoto of={edited} size="medium" className="aspect-[4/3] rounded-none" />
      )}
      <View className="flex-row items-center gap-3 p-3">
        <View className="flex-1">
          <Text variant="strong">{dishName}</Text>
          {place && <Text variant="muted">{place.name}</Text>}
        </View>
        <RatingStars rating={rating ?? 0} size={18} />
      </View>
    </Card>
  );
}

interface OutcomeProps {
  submitted: ReviewDraft;
  edited: Review | undefined;
  onEdit: () => void;
  onAnotherDish: () => void;
  onNextPhoto: (draft: ReviewDraft) => void;
}

/** Follows a submitted review through the outbox. Nobody has to wait here for the next dish. */
export function Outcome({
  submitted,
  edited,
  onEdit,
  onAnotherDish,
  onNextPhoto,
}: OutcomeProps): ReactNode {
  const { t } = useLingui();
  const drafts = useReviewDrafts();
  const unsent = drafts.find(({ key }) => key === submitted.key);
  const photos = waitingPhotos(drafts);
  const [nextPhoto] = photos;
  const left = photos.length;
  const { rating, cuisine, place } = submitted.values;
  const position = place && positionOf(place);
  const isSending = submitted.key in useAtomValue(progressAtom);
  const sent: DraftState = {
    icon: Check,
    tone: "green",
    title: t`Sent. Visible once checked`,
    message: t`A moderator reads every review first. You will be told the result.`,
  };
  const { icon, tone, title, message } = unsent ? stateOf(unsent, isSending) : sent;

  const footer = (
    <>
      {!edited && nextPhoto && (
        <Button
          icon={Images}
          onPress={() => onNextPhoto(nextPhoto)}
        >{t`Next photo (${left} left)`}</Button>
      )}
      {!edited && !nextPhoto && (
        <Button icon={Plus} onPress={onAnotherDish}>{t`Add another dish`}</Button>
      )}
      <Button
        variant={edited ? "primary" : "outline"}
        onPress={() => goBack(edited ? "/my-reviews" : "/")}
      >
        {t`Done`}
      </Button>
    </>
  );
  const toDiary = !edited && (
    <Button variant="link" size="sm" onPress={() => router.replace("/my-reviews")}>
      {t`My reviews`}
    </Button>
  );

  return (
    <Page title={t`Your review`} actions={toDiary} footer={footer}>
      <View role="status" className="flex-row items-start gap-3">
        <IconDisc icon={icon} tone={tone} size={48} />
        <View className="flex-1">
          <Heading>{title}</Heading>
          <Text variant="muted">{message}</Text>
        </View>
      </View>
      {unsent && <DraftNextStep draft={unsent} onEdit={onEdit} />}
      {!unsent && !edited && <CloserLine counter="reviews" />}
      {!unsent && !edited && rating && cuisine && position && (
        <InviteMe rating={rating} cuisine={cuisine} place={position} />
      )}
      <Summary values={(unsent ?? submitted).values} edited={edited} />
    </Page>
  );
}
