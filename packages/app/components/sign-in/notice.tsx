import { IconDisc } from "@dish/ui/src/elements/icon-disc";
import { Screen } from "@dish/ui/src/elements/screen";
import { Heading, Text } from "@dish/ui/src/elements/text";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import type { ReactNode } from "react";
import { View } from "react-native";

interface NoticeProps {
  icon: Icon;
  title: string;
  message: string;
  children: ReactNode;
}

/** A whole screen that says why the app goes no further. */
export function Notice({ icon, title, message, children }: NoticeProps): ReactNode {
  return (
    <Screen className="max-w-md justify-center gap-6">
      <View className="items-center gap-3">
        <IconDisc icon={icon} tone="teal" size={72} />
        <Heading level={1} className="text-center">
          {title}
        </Heading>
        <Text className="text-center text-muted-foreground">{message}</Text>
      </View>
      <View className="gap-3">{children}</View>
    </Screen>
  );
}
