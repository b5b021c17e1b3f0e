import { Screen, type ScreenProps } from "@dish/ui/src/elements/screen";
import type { Href } from "expo-router";
import type { ReactNode } from "react";
import { BackButton } from "./back-button";
import { WindowTitle } from "./window-title";

interface PageProps extends Omit<ScreenProps, "leading" | "tab"> {
  title: string;
  /** Where Back leads when this page was opened by a link. The map, unless told. */
  backTo?: Href;
  onBack?: () => void;
}

/** A screen that was pushed on top of the tabs. */
export function Page({ backTo, onBack, ...screen }: PageProps): ReactNode {
  return (
    <>
      <WindowTitle title={screen.title} />
      <Screen leading={<BackButton fallback={backTo} onPress={onBack} />} {...screen} />
    </>
  );
}
