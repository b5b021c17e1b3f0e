import { useBackKey } from "@dish/app/utils/use-back-key";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { ChevronLeft } from "@dish/ui/src/icons/chevron-left";
import { useLingui } from "@lingui/react/macro";
import { type Href, router } from "expo-router";
import type { ReactNode } from "react";

/** After a deep link or a reload there is nothing to go back to, so `fallback` opens instead. */
export function goBack(fallback: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

interface BackButtonProps {
  fallback?: Href;
  /** In place of leaving, for a step inside one screen. */
  onPress?: () => void;
  /** Over a photo or a map. */
  floating?: boolean;
}

/** Android's back key presses it too, and so never leaves the app from a screen that has one. */
export function BackButton({
  fallback,
  onPress = () => goBack(fallback),
  floating,
}: BackButtonProps): ReactNode {
  const { t } = useLingui();
  useBackKey(onPress);
  return (
    <IconButton
      icon={ChevronLeft}
      label={t`Back`}
      variant={floating ? "floating" : "ghost"}
      onPress={() => onPress()}
    />
  );
}
