export interface PictureProps {
  url: string;
  /** Base64. */
  thumbhash?: string | null;
  alt: string;
  fit: "cover" | "contain";
  onLoad?: () => void;
  onError: () => void;
}
