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
  onLoad?: () => void;
}

export function DishPhoto({ of, size = "small", alt = "", ...props }: DishPhotoProps): ReactNode {
  return (
    <Photo
      url={of.photoUrl && photoAtSize(of.photoUrl, size)}
      thumbhash={of.thumbhash}
      alt={alt}
      fallback={<Utensils size={size === "small" ? 24 : 48} className="text-input" />}
      {...props}
    />
  );
}
