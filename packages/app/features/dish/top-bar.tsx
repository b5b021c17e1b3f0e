import { SaveButton } from "@dish/app/components/dishes/save-button";
import { BackButton } from "@dish/app/components/page/back-button";
import { READABLE_COLUMN } from "@dish/ui/src/elements/screen";
import { Text } from "@dish/ui/src/elements/text";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import type { ShownDish } from "./queries";
import { ShareButton } from "./share-button";

export const TOP_BAR_HEIGHT = 64;

interface TopBarProps {
  dish: ShownDish | undefined;
  /** Once the photo has scrolled away, the bar gets a ground and the dish's name. */
  isSolid: boolean;
}

export function TopBar({ dish, isSolid }: TopBarProps): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View
      pointerEvents="box-none"
      className={mergeClasses(
        READABLE_COLUMN,
        "flex-row items-center gap-2 border-b px-3",
        isSolid ? "border-border bg-background" : "border-transparent bg-transparent",
      )}
      style={{ paddingTop: top, height: top + TOP_BAR_HEIGHT }}
    >
      <BackButton floating />
      <View pointerEvents="none" className="flex-1 px-1">
        {isSolid && (
          <Text variant="strong" numberOfLines={1}>
            {dish?.name}
          </Text>
        )}
      </View>
      {dish && <ShareButton dish={dish} />}
      {dish && <SaveButton dish={dish} />}
    </View>
  );
}
