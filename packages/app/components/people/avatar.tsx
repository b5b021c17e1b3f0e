import { photoAtSize } from "@dish/domain/media/photos";
import type { Person } from "@dish/domain/people/person";
import { Avatar } from "@dish/ui/src/elements/avatar";
import type { ReactNode } from "react";

const POINTS = { sm: 24, md: 40, lg: 72, profile: 88, xl: 128 };

interface PersonAvatarProps {
  /** Null for a former member. The server decides whether the photo is the blurred one. */
  person: Pick<Person, "photoUrl"> | null;
  size?: keyof typeof POINTS;
  /** Left out where the name stands beside it. */
  alt?: string;
  className?: string;
}

export function PersonAvatar({ person, size = "md", ...props }: PersonAvatarProps): ReactNode {
  const url =
    person?.photoUrl && photoAtSize(person.photoUrl, POINTS[size] > POINTS.lg ? "medium" : "small");
  return <Avatar url={url} size={POINTS[size]} {...props} />;
}
