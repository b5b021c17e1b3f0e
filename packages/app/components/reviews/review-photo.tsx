import { photoAtSize } from "@dish/domain/media/photos";
import type { Review } from "@dish/domain/reviews/review";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { Photo } from "@dish/ui/src/elements/photo";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { Pressable } from "react-native";

export function ReviewPhoto({ review }: { review: Review }): ReactNode {
  const { t } = useLingui();
  const [isOpen, setOpen] = useState(false);
  const { photoUrl, thumbhash, dishName } = review;
  if (!photoUrl) return null;
  return (
    <>
      <Pressable
        role="button"
        aria-label={t`Enlarge the photo`}
        className="self-start active:opacity-70"
        onPress={() => setOpen(true)}
      >
        <Photo
          url={photoAtSize(photoUrl, "small")}
          thumbhash={thumbhash}
          alt=""
          className="h-20 w-20"
        />
      </Pressable>
      <Dialog open={isOpen} onClose={() => setOpen(false)} title={dishName}>
        <Photo
          url={photoAtSize(photoUrl, "large")}
          thumbhash={thumbhash}
          alt={dishName}
          fit="contain"
          className="aspect-square w-full bg-black"
        />
      </Dialog>
    </>
  );
}
