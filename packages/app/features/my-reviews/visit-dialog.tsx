import { DishPhoto } from "@dish/app/components/dishes/dish-photo";
import { RatingStars } from "@dish/app/components/dishes/rating";
import { joinFacts } from "@dish/app/components/dishes/words";
import { reasonWords } from "@dish/app/components/moderation/reasons";
import { priceAndTags } from "@dish/app/components/reviews/words";
import { sitePage } from "@dish/app/utils/api/site-page";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { formatDay } from "@dish/app/utils/format";
import { withdrawCorrection } from "@dish/domain/reviews/endpoints";
import type { Visit } from "@dish/domain/reviews/visit";
import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { ExternalLink } from "@dish/ui/src/elements/external-link";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Text } from "@dish/ui/src/elements/text";
import { Camera } from "@dish/ui/src/icons/camera";
import { CircleAlert } from "@dish/ui/src/icons/circle-alert";
import { Hourglass } from "@dish/ui/src/icons/hourglass";
import { Lock } from "@dish/ui/src/icons/lock";
import { Pencil } from "@dish/ui/src/icons/pencil";
import { Rocket } from "@dish/ui/src/icons/rocket";
import { Trash2 } from "@dish/ui/src/icons/trash-2";
import { Utensils } from "@dish/ui/src/icons/utensils";
import { useLingui } from "@lingui/react/macro";
import { type Href, router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { DeleteDialog } from "./delete-dialog";
import { timeWords } from "./words";

/** Who sees this visit, and what has become of the version that was sent last. */
function Standing({ visit }: { visit: Visit }) {
  const { t } = useLingui();
  const withdrawal = useApiMutation(withdrawCorrection);
  const { correction, visitId: id } = visit;
  const { status, rejectionReason } = correction ?? visit;
  const withdraw = correction && (
    <Button
      variant="link"
      size="sm"
      loading={withdrawal.isPending}
      onPress={() => withdrawal.mutate({ params: { id } })}
    >
      {t`Withdraw`}
    </Button>
  );
  if (status === "pending") {
    const message = correction ? t`Your edit is being checked.` : t`Visible once checked`;
    return <Banner tone="gold" icon={Hourglass} message={message} action={withdraw} />;
  }
  if (rejectionReason) {
    return (
      <View>
        <Banner
          tone="warning"
          icon={CircleAlert}
          title={correction ? t`Edit refused` : t`Not published`}
          message={reasonWords(rejectionReason)}
          action={withdraw}
        />
        <ExternalLink href={sitePage("/contact")}>{t`How to appeal`}</ExternalLink>
      </View>
    );
  }
  if (visit.isPublic) return null;
  return <Banner icon={Lock} message={t`Only you see this visit. Others see your latest one.`} />;
}

export function VisitDialog({ visit, onClose }: { visit: Visit; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const [isDeleting, setDeleting] = useState(false);
  const { dishId, dishName } = visit;
  const extras = priceAndTags(visit);
  const goTo = (path: Href) => () => {
    onClose();
    router.push(path);
  };

  if (isDeleting) return <DeleteDialog visit={visit} onClose={onClose} />;
  return (
    <Dialog open title={dishName} onClose={onClose}>
      {visit.photoUrl && (
        <DishPhoto
          of={visit}
          size="medium"
          alt={dishName}
          className="aspect-[4/3] w-full rounded-xl"
        />
      )}
      <View className="gap-1">
        <RatingStars rating={visit.rating} size={18} />
        <Text variant="muted">
          {joinFacts(visit.placeName, formatDay(visit.eatenOn), timeWords(visit))}
        </Text>
        {visit.text ? <Text>{visit.text}</Text> : null}
        {extras ? <Text variant="muted">{extras}</Text> : null}
      </View>
      <Standing visit={visit} />
      <View>
        <ListItem
          icon={Pencil}
          title={
            (visit.correction ?? visit).status === "rejected"
              ? t`Mend and resend`
              : t`Edit my review`
          }
          onPress={goTo(`/review/${visit.visitId}/edit`)}
        />
        {dishId && (
          <>
            <ListItem
              icon={Camera}
              title={t`I had it again`}
              onPress={goTo(`/review/new?dishId=${dishId}`)}
            />
            <ListItem icon={Utensils} title={t`See the dish`} onPress={goTo(`/dish/${dishId}`)} />
          </>
        )}
        {visit.isPublic && !visit.boostedUntil && (
          <ListItem
            icon={Rocket}
            title={t`Boost this review`}
            onPress={goTo(`/shop?reviewId=${visit.reviewId}`)}
          />
        )}
        <ListItem
          destructive
          icon={Trash2}
          title={t`Delete the review`}
          trailing={null}
          onPress={() => setDeleting(true)}
        />
      </View>
    </Dialog>
  );
}
