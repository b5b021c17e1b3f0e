import type { Icon } from "@dish/ui/src/utils/create-icon";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Dialog, type DialogProps } from "./dialog";
import { ListItem } from "./list-item";

export interface MenuAction {
  label: string;
  hint?: string;
  icon?: Icon;
  destructive?: boolean;
  onPress: () => void;
}

/** Closes itself when an action is chosen. */
export function ActionMenu({
  actions,
  ...dialog
}: Omit<DialogProps, "children"> & { actions: MenuAction[] }): ReactNode {
  return (
    <Dialog {...dialog}>
      <View>
        {actions.map(({ label, hint, onPress, ...look }) => (
          <ListItem
            key={label}
            title={label}
            subtitle={hint}
            trailing={null}
            onPress={() => {
              dialog.onClose();
              onPress();
            }}
            {...look}
          />
        ))}
      </View>
    </Dialog>
  );
}
