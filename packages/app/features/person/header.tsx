import { BadgeRow } from "@dish/app/components/achievements/badge-row";
import { InviteToMeet } from "@dish/app/components/meets/invite-to-meet";
import { PersonAvatar } from "@dish/app/components/people/avatar";
import { recordWords } from "@dish/app/components/people/record-words";
import { TasteBanner } from "@dish/app/components/taste/taste-banner";
import type { Profile } from "@dish/domain/people/profile";
import { Badge } from "@dish/ui/src/elements/badge";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { Lock } from "@dish/ui/src/icons/lock";
import { Users } from "@dish/ui/src/icons/users";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { InterestState } from "./interest-state";
import { BothLoved, FavouritesToTry } from "./taste";

function Portrait({ person }: { person: Profile }) {
  const { t } = useLingui();
  const { displayName, photoUrl, photoBlurred } = person;
  const alt = photoBlurred ? t`Blurred photo of ${displayName}` : t`Photo of ${displayName}`;
  return (
    <View>
      <PersonAvatar person={person} size="profile" alt={photoUrl ? alt : undefined} />
      {photoUrl && photoBlurred ? (
        <View className="absolute right-0 bottom-0 rounded-full border border-border bg-card p-1.5">
          <Lock size={14} />
        </View>
      ) : null}
    </View>
  );
}

export function ProfileHeader({ person, own }: { person: Profile; own: boolean }): ReactNode {
  const { t } = useLingui();
  const { displayName, taste } = person;
  // Between two people with nothing to compare, a banner would only say so.
  const compares = taste && (taste.basis !== "none" || person.reviewCount > 0);
  return (
    <View className="gap-5 pb-3">
      <View className="gap-3">
        <View className="flex-row items-center gap-4">
          <Portrait person={person} />
          <View className="flex-1 gap-0.5">
            <View className="flex-row flex-wrap items-center gap-x-2">
              <Heading className="shrink font-bold text-2xl">{displayName}</Heading>
              {person.friend && (
                <Badge label={t`Your friend`} icon={Users} tone="teal" className="self-center" />
              )}
            </View>
            <Text variant="muted">{recordWords(person)}</Text>
          </View>
        </View>
        {person.bio ? <Text>{person.bio}</Text> : null}
        <BadgeRow codes={person.badges} />
        {person.interested && <InterestState person={person} />}
        {compares && <TasteBanner taste={taste} />}
      </View>
      {taste && <BothLoved taste={taste} name={displayName} />}
      {taste && <FavouritesToTry taste={taste} name={displayName} />}
      {own ? null : <InviteToMeet person={person} />}
      <Heading>{t`Reviews`}</Heading>
    </View>
  );
}
