import type { MeetMember } from "@dish/domain/meets/meet";
import { Avatar } from "@dish/ui/src/elements/avatar";
import type { ReactNode } from "react";
import { View } from "react-native";
import { AnonymousAvatar } from "./anonymous-avatar";

export function AvatarStack({ members, size }: { members: MeetMember[]; size: number }): ReactNode {
  const seats = members.map((member, place) => ({ ...member, place }));
  return (
    <View className="flex-row">
      {seats.map(({ id, photoUrl, place }) => (
        <View
          key={place}
          className="rounded-full border-2 border-card"
          style={{ marginLeft: place ? -size / 3 : -2 }}
        >
          {id ? (
            <Avatar url={photoUrl} size={size} />
          ) : (
            <AnonymousAvatar place={place} size={size} />
          )}
        </View>
      ))}
    </View>
  );
}
