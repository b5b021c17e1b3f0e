import { BadgeRow } from "@dish/app/components/achievements/badge-row";
import { joinFacts } from "@dish/app/components/dishes/words";
import { abilitiesIn } from "@dish/app/components/meets/abilities";
import { AvatarStack } from "@dish/app/components/meets/avatar-stack";
import { TasteLine } from "@dish/app/components/taste/taste-line";
import type { MeetDetail } from "@dish/domain/meets/meet";
import { ListCard } from "@dish/ui/src/elements/card";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { MemberRow } from "./member-row";

function HostNotes({ meet }: { meet: MeetDetail }) {
  const { t } = useLingui();
  if (!meet.invitationCounts || !abilitiesIn(meet).isOn) return null;
  const { sent, accepted, declined } = meet.invitationCounts;
  const name = meet.askedCoHost?.displayName;
  const counts = joinFacts(
    plural(sent, { one: "# invitation sent", other: "# invitations sent" }),
    accepted > 0 && plural(accepted, { one: "# accepted", other: "# accepted" }),
    declined > 0 && plural(declined, { one: "# declined", other: "# declined" }),
  );
  return (
    <View>
      <Text variant="muted">{sent > 0 ? counts : t`Nobody has been invited yet.`}</Text>
      {meet.waiting > 0 && (
        <Text variant="muted">
          {plural(meet.waiting, {
            one: "# person on the waitlist",
            other: "# people on the waitlist",
          })}
        </Text>
      )}
      {name ? (
        <Text variant="muted">{t`A seat is kept for ${name}, whom you asked to co-host.`}</Text>
      ) : null}
    </View>
  );
}

export function Table({ meet }: { meet: MeetDetail }): ReactNode {
  const { t } = useLingui();
  const unnamed = meet.myRole ? [] : meet.members.filter(({ role }) => role === "guest");
  const named = meet.members
    .filter((member) => !unnamed.includes(member))
    .map((member, place) => ({ member, key: member.id ?? place }));
  return (
    <Section title={t`At the table`} className="gap-2">
      <ListCard>
        {named.map(({ member, key }) => (
          <View key={key}>
            <MemberRow meet={meet} member={member} />
            {member.role === "host" && meet.hostCard && meet.hostCard.taste.basis !== "none" && (
              <View className="pb-3">
                <TasteLine taste={meet.hostCard.taste} />
              </View>
            )}
            {member.role === "host" && <BadgeRow codes={meet.hostBadges} className="pb-3" />}
          </View>
        ))}
        {unnamed.length > 0 && (
          <ListItem
            leading={<AvatarStack members={unnamed} size={unnamed.length > 3 ? 24 : 38} />}
            title={plural(unnamed.length, { one: "# guest", other: "# guests" })}
            subtitle={t`Names show once you have a seat`}
          />
        )}
      </ListCard>
      <HostNotes meet={meet} />
    </Section>
  );
}
