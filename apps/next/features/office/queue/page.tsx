"use client";

import { type ContentKind, contentKinds } from "@dish/domain/moderation/kinds";
import { subjectNames } from "@dish/next/features/office/words";
import { Chip, ChipRow } from "@dish/ui/src/elements/chip";
import { Heading } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { Desk } from "./desk";
import { JustApproved } from "./just-approved";

export function QueuePage(): ReactNode {
  const { t } = useLingui();
  const [kind, setKind] = useState<ContentKind>();
  return (
    <>
      <Heading level={1}>{t`Queue`}</Heading>
      <ChipRow label={t`Kind of content`} className="-mx-4">
        <Chip label={t`Everything`} selected={!kind} onPress={() => setKind(undefined)} />
        {contentKinds.map((each) => (
          <Chip
            key={each}
            label={t(subjectNames[each])}
            selected={each === kind}
            onPress={() => setKind(each)}
          />
        ))}
      </ChipRow>
      <Desk key={kind} kind={kind} />
      <JustApproved />
    </>
  );
}
