import { ReportDialog } from "@dish/app/components/safety/report-dialog";
import { OPENSTREETMAP, OPENSTREETMAP_COPYRIGHT_URL, type Place } from "@dish/domain/places/place";
import { ExternalLink } from "@dish/ui/src/elements/external-link";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { Pressable, View } from "react-native";

function QuietAction({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-11 justify-center self-start active:opacity-70"
    >
      <Text className="text-sm text-teal">{label}</Text>
    </Pressable>
  );
}

function OwnerEntry({ place }: { place: Place }) {
  const { t } = useLingui();
  const claim = () => router.push(`/claim?placeId=${place.id}`);
  if (place.ownedByViewer) {
    return (
      <QuietAction
        label={t`Manage this place`}
        onPress={() => router.push(`/business?placeId=${place.id}`)}
      />
    );
  }
  if (place.claimStatus === "pending")
    return <QuietAction label={t`Your claim is being checked`} onPress={claim} />;
  return place.claimable && <QuietAction label={t`Own this place? Claim it`} onPress={claim} />;
}

export function PlaceFooter({ place }: { place: Place }): ReactNode {
  const { t } = useLingui();
  const [isReporting, setReporting] = useState(false);
  return (
    <View className="-mt-2">
      <QuietAction
        label={
          place.closed ? t`Still open? Tell us` : t`Something wrong? Closed, moved or listed twice`
        }
        onPress={() => setReporting(true)}
      />
      <OwnerEntry place={place} />
      {place.source === OPENSTREETMAP && (
        <ExternalLink
          href={OPENSTREETMAP_COPYRIGHT_URL}
          className="font-normal text-muted-foreground text-xs"
        >
          {t`Details © OpenStreetMap contributors`}
        </ExternalLink>
      )}
      <ReportDialog
        open={isReporting}
        onClose={() => setReporting(false)}
        targetType="place"
        targetId={place.id}
      />
    </View>
  );
}
