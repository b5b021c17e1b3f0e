import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import type { QueueEntry } from "@dish/domain/moderation/endpoints";
import { fileReview } from "@dish/domain/reviews/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { Photo } from "@dish/ui/src/elements/photo";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

const BOX = "flex gap-3 rounded-lg bg-muted p-3 text-sm";

export function EarlierPicture({
  entry: { earlierPicture, flags },
}: {
  entry: QueueEntry;
}): ReactNode {
  const { t } = useLingui();
  // Without the flag, the other copy came later.
  if (!earlierPicture || !flags.includes("reused_photo")) return null;
  const { photoUrl, dishName } = earlierPicture;
  return (
    <div className={`${BOX} items-center`}>
      <Photo url={photoUrl} alt={t`The earlier picture`} className="h-24 w-32 shrink-0" />
      <p className="[overflow-wrap:anywhere]">
        {dishName
          ? t`They sent this picture before, for “${dishName}”.`
          : t`They sent this picture before, outside a review.`}
      </p>
    </div>
  );
}

/** Filing leaves the review waiting, now under the listed name. */
export function SimilarDishes({ entry }: { entry: QueueEntry }): ReactNode {
  const { t } = useLingui();
  const filing = useApiMutation(fileReview);
  if (!entry.similarDishes?.length) return null;
  return (
    <div className={`${BOX} flex-col items-start`}>
      <p className="font-semibold">{t`This place already lists a similar dish`}</p>
      {entry.similarDishes.map(({ id: dishId, name }) => (
        <Button
          key={dishId}
          variant="outline"
          size="sm"
          loading={filing.isPending}
          onPress={() => filing.mutate({ params: { id: entry.targetId }, body: { dishId } })}
        >
          {t`File under “${name}”`}
        </Button>
      ))}
    </div>
  );
}
