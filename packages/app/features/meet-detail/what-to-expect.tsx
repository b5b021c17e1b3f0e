import { cuisineName } from "@dish/app/components/cuisines/names";
import { aimNames, optionNames } from "@dish/app/components/meets/choice-words";
import { typeLooks } from "@dish/app/components/meets/type-looks";
import { tableTopicWords } from "@dish/app/components/taste/words";
import type { MeetDetail } from "@dish/domain/meets/meet";
import { Badge } from "@dish/ui/src/elements/badge";
import { Heading, Text } from "@dish/ui/src/elements/text";
import { Hourglass } from "@dish/ui/src/icons/hourglass";
import { tones } from "@dish/ui/src/theme/tones";
import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";

export function WhatToExpect({ meet }: { meet: MeetDetail }): ReactNode {
  const { t } = useLingui();
  const { icon: TypeIcon, tone, expect } = typeLooks[meet.type];
  const shared = meet.sharedCuisines.map((cuisine) => cuisineName(cuisine)).join(", ");
  const fields = meet.mix.fields.map((field) => t(optionNames[field])).join(", ");
  const aims = meet.mix.aims.map((aim) => t(aimNames[aim])).join(" · ");
  return (
    <View className={mergeClasses("gap-2 rounded-xl p-3", tones[tone].soft)}>
      <View className="flex-row items-center gap-2">
        <TypeIcon size={18} className={tones[tone].text} />
        <Heading level={3} className={mergeClasses("shrink", tones[tone].text)}>
          {t`What to expect`}
        </Heading>
      </View>
      <Text className="text-sm">{t(expect)}</Text>
      {shared && meet.topics.length === 0 ? (
        <Text variant="label">{t`Tastes you share with the host: ${shared}`}</Text>
      ) : null}
      {fields || aims ? (
        <View className="gap-1 rounded-lg bg-card p-3">
          <Text variant="caption">{t`The mix at this table`}</Text>
          {fields ? <Text>{fields}</Text> : null}
          {aims ? <Text variant="muted">{aims}</Text> : null}
        </View>
      ) : null}
      {meet.topics.length > 0 && (
        <View className="gap-1 rounded-lg bg-card p-3">
          <Text variant="caption">{t`To talk about`}</Text>
          {meet.topics.map(tableTopicWords).map((topic) => (
            <Text key={topic}>{topic}</Text>
          ))}
        </View>
      )}
      {meet.description ? (
        <View className="gap-1 rounded-lg bg-card p-3">
          <Text variant="caption">{t`From the host`}</Text>
          <Text>{meet.description}</Text>
        </View>
      ) : null}
      {meet.descStatus === "pending" && (
        <Badge tone="gold" icon={Hourglass} label={t`Visible once checked`} />
      )}
    </View>
  );
}
