import { BadgeRow } from "@dish/app/components/achievements/badge-row";
import { PersonAvatar } from "@dish/app/components/people/avatar";
import type { Profile } from "@dish/domain/people/profile";
import { Badge } from "@dish/ui/src/elements/badge";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { Lock } from "@dish/ui/src/icons/lock";
import { Users } from "@dish/ui/src/icons/users";
import { Plural, useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ProfileActions } from "./actions";

function Portrait({ person }: { person: Profile }) {
  const { t } = useLingui();
  const { displayName, photoUrl, photoBlurred } = person;
  const alt = photoBlurred ? t`Blurred photo of ${displayName}` : t`Photo of ${displayName}`;
  return (
    <View>
      <PersonAvatar person={person} size="xl" alt={photoUrl ? alt : undefined} />
      {photoUrl && photoBlurred ? (
        <View className="absolute right-0 bottom-0 rounded-full border border-border bg-card p-2">
          <Lock size={16} />
        </View>
      ) : null}
    </View>
  );
}

export function ProfileHeader({ person, own }: { person: Profile; own: boolean }): ReactNode {
  const { t } = useLingui();
  return (
    <View className="gap-5 pb-3">
      <View className="items-center gap-2">
        <Portrait person={person} />
        <Heading className="max-w-full text-center font-bold text-2xl">
          {person.displayName}
        </Heading>
        {person.friend && (
          <Badge label={t`Your friend`} icon={Users} tone="teal" className="self-center" />
        )}
        {person.participations > 0 && (
          <Text variant="muted">
            <Plural value={person.participations} one="# meal shared" other="# meals shared" />
          </Text>
        )}
        {person.bio ? <Text className="max-w-full text-center">{person.bio}</Text> : null}
        <BadgeRow codes={person.badges} className="justify-center" />
      </View>
      {own ? null : <ProfileActions person={person} />}
      <Heading>{t`Reviews`}</Heading>
    </View>
  );
}
