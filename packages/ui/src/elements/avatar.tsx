import { User } from "@dish/ui/src/icons/user";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { ReactNode } from "react";
import { Photo } from "./photo";

interface AvatarProps {
  url: string | null | undefined;
  alt?: string;
  size?: number;
  className?: string;
}

export function Avatar({ url, alt = "", size = 40, className }: AvatarProps): ReactNode {
  return (
    <Photo
      url={url}
      alt={alt}
      fallback={<User size={size * 0.55} className="text-muted-foreground" />}
      className={mergeClasses("rounded-full bg-secondary", className)}
      style={{ width: size, height: size }}
    />
  );
}
