import type { Person } from "@dish/domain/people/person";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { PersonAvatar } from "./avatar";

/** Opens the person's profile. An `action` sits beside it, since buttons cannot nest. */
export function PersonRow({ person, action }: { person: Person; action?: ReactNode }): ReactNode {
  return (
    <View className="flex-row items-center gap-2">
      <ListItem
        title={person.displayName}
        leading={<PersonAvatar person={person} />}
        trailing={action ? null : undefined}
        onPress={() => router.push(`/person/${person.id}`)}
        className="flex-1"
      />
      {action}
    </View>
  );
}
