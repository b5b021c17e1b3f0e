import { typeLooks } from "@dish/app/components/meets/type-looks";
import type { MeetType } from "@dish/domain/meets/types";
import { Card } from "@dish/ui/src/elements/card";
import { IconDisc } from "@dish/ui/src/elements/icon-disc";
import { Text } from "@dish/ui/src/elements/text";
import { CircleCheck } from "@dish/ui/src/icons/circle-check";
import { tones } from "@dish/ui/src/theme/tones";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { pressOnSpace } from "@dish/ui/src/utils/space-key";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";

interface TypeOptionProps {
  type: MeetType;
  selected: boolean;
  onSelect: () => void;
  /** The type's own choices. */
  children?: ReactNode;
}

export function TypeOption({ type, selected, onSelect, children }: TypeOptionProps): ReactNode {
  const { t } = useLingui();
  const { icon, tone, name, tagline } = typeLooks[type];
  return (
    <Card
      className={mergeClasses("gap-0", selected ? ["border-2 p-0", tones[tone].border] : "p-px")}
    >
      <Pressable
        role="radio"
        aria-checked={selected}
        onPress={onSelect}
        className="flex-row items-center gap-3 rounded-xl px-3 py-2 active:opacity-70"
        {...pressOnSpace(onSelect)}
      >
        <IconDisc icon={icon} tone={tone} />
        <View className="flex-1">
          <Text variant="strong">{t(name)}</Text>
          <Text variant="muted">{t(tagline)}</Text>
        </View>
        {selected && <CircleCheck size={22} className={tones[tone].text} />}
      </Pressable>
      {children}
    </Card>
  );
}
