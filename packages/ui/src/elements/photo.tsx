import { ImageIcon } from "@dish/ui/src/icons/image";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { createContext, type ReactNode, useContext, useState } from "react";
import { View, type ViewProps } from "react-native";
import { Picture } from "./picture";

interface PhotoProps extends Pick<ViewProps, "className" | "style"> {
  url: string | null | undefined;
  thumbhash?: string | null;
  /** Empty where the words beside the photo already say what it shows. */
  alt: string;
  fit?: "cover" | "contain";
  /** Shown when there is no photo, or it cannot be loaded. */
  fallback?: ReactNode;
  /** False where a phone runs no animation, as in a map's marker: it would stay transparent. */
  fades?: boolean;
  onLoad?: () => void;
}

/** Told of each address that could not be loaded, in case it only needs renewing. */
export const OnPhotoFailure = createContext<(url: string) => void>(() => undefined);

/** Has no size of its own: give it one, such as `h-14 w-14` or `aspect-[4/3] w-full`. */
export function Photo({
  url,
  fit = "cover",
  fallback = <ImageIcon size={24} className="text-input" />,
  className,
  style,
  ...picture
}: PhotoProps): ReactNode {
  const [failedUrl, setFailedUrl] = useState<string>();
  const onFailure = useContext(OnPhotoFailure);

  function fail(address: string) {
    setFailedUrl(address);
    onFailure(address);
  }

  return (
    <View
      className={mergeClasses(
        "items-center justify-center overflow-hidden rounded-lg bg-muted",
        className,
      )}
      style={style}
    >
      {url && url !== failedUrl ? (
        <Picture url={url} fit={fit} onError={() => fail(url)} {...picture} />
      ) : (
        fallback
      )}
    </View>
  );
}
