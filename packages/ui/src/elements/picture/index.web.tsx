import { type ReactNode, useMemo } from "react";
import { thumbHashToDataURL } from "thumbhash";
import type { PictureProps } from "./types";

function placeholderOf(thumbhash: string): string {
  const bytes = Uint8Array.from(atob(thumbhash), (character) => character.charCodeAt(0));
  return `url(${thumbHashToDataURL(bytes)})`;
}

export function Picture({ url, thumbhash, alt, fit, onLoad, onError }: PictureProps): ReactNode {
  const backgroundImage = useMemo(
    () => (thumbhash ? placeholderOf(thumbhash) : "none"),
    [thumbhash],
  );
  return (
    <img
      key={url}
      src={url}
      alt={alt}
      loading="lazy"
      draggable={false}
      onLoad={onLoad}
      onError={onError}
      className="absolute inset-0 h-full w-full bg-center bg-no-repeat"
      style={{ objectFit: fit, backgroundSize: fit, backgroundImage }}
    />
  );
}
