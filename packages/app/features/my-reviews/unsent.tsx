import { KeptPhotoView } from "@dish/app/components/photos/kept-photo-view";
import { DiscardDialog } from "@dish/app/components/review-drafts/discard-dialog";
import { DraftNextStep } from "@dish/app/components/review-drafts/draft-next-step";
import { stateOf } from "@dish/app/components/review-drafts/draft-state";
import {
  pathOfDraft,
  type ReviewDraft,
  reopenDraft,
} from "@dish/app/components/review-drafts/drafts";
import { discardDraft, progressAtom } from "@dish/app/components/review-drafts/send";
import { ActionMenu } from "@dish/ui/src/elements/action-menu";
import { Badge } from "@dish/ui/src/elements/badge";
import { Card } from "@dish/ui/src/elements/card";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Photo } from "@dish/ui/src/elements/photo";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { Ellipsis } from "@dish/ui/src/icons/ellipsis";
import { Pencil } from "@dish/ui/src/icons/pencil";
import { Trash2 } from "@dish/ui/src/icons/trash-2";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

function DraftCard({ draft }: { draft: ReviewDraft }) {
  const { t } = useLingui();
  const isSending = draft.key in useAtomValue(progressAtom);
  const [shown, setShown] = useState<"menu" | "discard" | null>(null);
  const { photo, dishName, place } = draft.values;
  const { icon, tone, title, message } = stateOf(draft, isSending);
  const name = dishName || t`Unnamed dish`;

  function edit() {
    reopenDraft(draft.key);
    router.push(pathOfDraft(draft));
  }

  return (
    <Card role="article">
      <View className="flex-row items-start gap-3">
        {photo ? (
          <KeptPhotoView photo={photo} alt="" className="w-24 rounded-lg" />
        ) : (
          <Photo url={null} alt="" className="h-[72px] w-24" />
        )}
        <View className="flex-1 gap-0.5">
          <Text variant="strong" numberOfLines={2} className="leading-5">
            {name}
          </Text>
          {place && (
            <Text variant="muted" numberOfLines={1}>
              {place.name}
            </Text>
          )}
          <Badge icon={icon} tone={tone} label={title} className="mt-1" />
        </View>
        <IconButton
          icon={Ellipsis}
          label={t`Edit or discard: ${name}`}
          className="-m-2"
          disabled={isSending}
          onPress={() => setShown("menu")}
        />
      </View>
      {(draft.failure || draft.stage === "needs_dish") && <Text variant="muted">{message}</Text>}
      <DraftNextStep draft={draft} onEdit={edit} />
      <ActionMenu
        open={shown === "menu" && !isSending}
        title={name}
        onClose={() => setShown(null)}
        actions={[
          { icon: Pencil, label: t`Continue editing`, onPress: edit },
          {
            icon: Trash2,
            label: t`Discard the draft`,
            destructive: true,
            onPress: () => setShown("discard"),
          },
        ]}
      />
      {shown === "discard" && (
        <DiscardDialog
          draft={draft}
          onClose={() => setShown(null)}
          onConfirm={() => discardDraft(draft.key)}
        />
      )}
    </Card>
  );
}

export function Unsent({ drafts }: { drafts: ReviewDraft[] }): ReactNode {
  const { t } = useLingui();
  if (drafts.length === 0) return null;
  return (
    <Section title={t`Not sent yet`} className="pb-3">
      {drafts.map((draft) => (
        <DraftCard key={draft.key} draft={draft} />
      ))}
    </Section>
  );
}
