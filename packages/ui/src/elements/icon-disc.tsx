import { type Tone, tones } from "@dish/ui/src/theme/tones";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import type { ReactNode } from "react";
import { View } from "react-native";

interface IconDiscProps {
  icon: Icon;
  tone?: Tone;
  size?: number;
}

export function IconDisc({
  icon: DiscIcon,
  tone = "neutral",
  size = 40,
}: IconDiscProps): ReactNode {
  return (
    <View
      className={mergeClasses("items-center justify-center rounded-full", tones[tone].soft)}
      style={{ width: size, height: size }}
    >
      <DiscIcon size={size / 2} className={tones[tone].text} />
    </View>
  );
}
