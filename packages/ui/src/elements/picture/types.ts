export interface PictureProps {
  url: string;
  /** Base64. */
  thumbhash?: string | null;
  alt: string;
  fit: "cover" | "contain";
  fades?: boolean;
  onLoad?: () => void;
  onError: () => void;
}
