import type { ReactNode } from "react";
import { View } from "react-native";
import { type Tone, tones } from "../theme/tones";
import { mergeClasses } from "../utils/class-names";
import type { Icon } from "../utils/create-icon";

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
