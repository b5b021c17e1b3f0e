import type { Dish } from "@dish/domain/dishes/dish";
import { type PhotoSize, photoAtSize } from "@dish/domain/media/photos";
import { Photo } from "@dish/ui/src/elements/photo";
import { Utensils } from "@dish/ui/src/icons/utensils";
import type { ReactNode } from "react";

interface DishPhotoProps {
  of: Pick<Dish, "photoUrl" | "thumbhash">;
  size?: PhotoSize;
  alt?: string;
  className: string;
  fades?: boolean;
  onLoad?: () => void;
}

export function DishPhoto({ of, size = "small", alt = "", ...props }: DishPhotoProps): ReactNode {
  // Offline, the thumbnail that was tapped is often all that the device has.
  const fallback =
    size !== "small" && of.photoUrl ? (
      <DishPhoto of={of} alt={alt} className="h-full w-full rounded-none" />
    ) : (
      <Utensils size={size === "small" ? 24 : 48} className="text-input" />
    );
  return (
    <Photo
      url={of.photoUrl && photoAtSize(of.photoUrl, size)}
      thumbhash={of.thumbhash}
      alt={alt}
      fallback={fallback}
      {...props}
    />
  );
}
