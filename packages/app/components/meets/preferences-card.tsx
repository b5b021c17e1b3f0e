import { cuisineName } from "@dish/app/components/cuisines/names";
import { accountAtom } from "@dish/app/provider/kv/atoms";
import { useAccount } from "@dish/app/provider/session/hooks";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { listLovedCuisines } from "@dish/domain/meets/endpoints";
import { isOptedIn } from "@dish/domain/meets/types";
import { Button } from "@dish/ui/src/elements/button";
import { Card, ListCard } from "@dish/ui/src/elements/card";
import { IconDisc } from "@dish/ui/src/elements/icon-disc";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Heart } from "@dish/ui/src/icons/heart";
import { Utensils } from "@dish/ui/src/icons/utensils";
import { useLingui } from "@lingui/react/macro";
import { useAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { DatingDialog } from "./dating-dialog";
import { PreferencesDialog } from "./preferences-dialog";

const skippedAtom = accountAtom("meet-preferences-skipped", false);

/** With `onlyToAsk` it goes away once it is filled in or skipped. Otherwise it then shrinks to a row. */
export function MeetPreferencesCard({ onlyToAsk }: { onlyToAsk?: boolean }): ReactNode {
  const { t } = useLingui();
  const { cuisineLikes, homeLat, meetTypes: openTo } = useAccount();
  const [isSkipped, setSkipped] = useAtom(skippedAtom);
  const [isEditing, setEditing] = useState(false);
  const [isAnswering, setAnswering] = useState(false);
  const loved = useApiQuery(listLovedCuisines, {}, { enabled: cuisineLikes.length === 0 });
  const asks = cuisineLikes.length === 0 && !isSkipped;
  const summary =
    cuisineLikes.length > 0 && homeLat !== null
      ? cuisineLikes.map((cuisine) => cuisineName(cuisine)).join(", ")
      : t`Say what you like and roughly where you live. Hosts nearby will do the rest.`;

  return (
    <>
      {asks && (
        <Card className="pt-1">
          <ListItem
            leading={<IconDisc icon={Utensils} tone="teal" />}
            title={t`Get invited to food you like`}
            subtitle={summary}
          />
          <View className="flex-row flex-wrap justify-center gap-2.5">
            <Button
              variant="outline"
              size="sm"
              className="shrink grow"
              onPress={() => setEditing(true)}
            >
              {t`Set my tastes`}
            </Button>
            <Button variant="ghost" size="sm" className="px-5" onPress={() => setSkipped(true)}>
              {t`Skip`}
            </Button>
          </View>
        </Card>
      )}
      {!asks && !onlyToAsk && (
        <ListCard>
          <ListItem
            icon={Utensils}
            title={t`Invitation preferences`}
            subtitle={summary}
            onPress={() => setEditing(true)}
          />
          {isOptedIn(openTo) && (
            <ListItem
              icon={Heart}
              title={t`Whom you hope to meet`}
              subtitle={t`For romantic meets. Optional, and never shown.`}
              onPress={() => setAnswering(true)}
            />
          )}
        </ListCard>
      )}
      {isEditing && !loved.isLoading && (
        <PreferencesDialog
          loved={loved.data?.cuisines ?? []}
          onClose={() => setEditing(false)}
          onOptIn={() => setAnswering(true)}
        />
      )}
      {isAnswering && <DatingDialog onClose={() => setAnswering(false)} />}
    </>
  );
}
