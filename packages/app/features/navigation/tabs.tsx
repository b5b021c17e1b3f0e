import { Text } from "@dish/ui/src/elements/text";
import { CircleUser } from "@dish/ui/src/icons/circle-user";
import { MapIcon } from "@dish/ui/src/icons/map";
import { Users } from "@dish/ui/src/icons/users";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import { pressOnSpace } from "@dish/ui/src/utils/space-key";
import { useLingui } from "@lingui/react/macro";
import { type BottomTabBarProps, Tabs } from "expo-router/js-tabs";
import type { ReactNode } from "react";
import { Pressable, View } from "react-native";
import { Scene } from "./scene";

function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useLingui();
  const tabs: { name: string; label: string; icon: Icon }[] = [
    { name: "index", label: t`Map`, icon: MapIcon },
    { name: "meets", label: t`Meets`, icon: Users },
    { name: "profile", label: t`Profile`, icon: CircleUser },
  ];
  return (
    <View
      role="navigation"
      className="border-border border-t bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="w-full max-w-lg flex-row self-center">
        {tabs.map(({ name, label, icon: TabIcon }) => {
          const selected = state.routes[state.index]?.name === name;
          const ink = selected ? "text-primary" : "text-muted-foreground";
          const open = () => navigation.navigate(name);
          return (
            <Pressable
              key={name}
              role="tab"
              aria-selected={selected}
              onPress={open}
              {...pressOnSpace(open)}
              className="min-h-14 flex-1 items-center justify-center gap-0.5 py-1.5 active:opacity-60"
            >
              <TabIcon size={24} className={ink} />
              <Text
                maxFontSizeMultiplier={1.4}
                className={mergeClasses("text-xs", ink, selected && "font-semibold")}
              >
                {label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

export function MainTabs(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={(props) => <TabBar {...props} />}
    />
  );
}
