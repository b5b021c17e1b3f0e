import { cuisineName } from "@dish/app/components/cuisines/names";
import { accountAtom } from "@dish/app/provider/kv/atoms";
import { useAccount } from "@dish/app/provider/session/hooks";
import { Button } from "@dish/ui/src/elements/button";
import { Card, ListCard } from "@dish/ui/src/elements/card";
import { IconDisc } from "@dish/ui/src/elements/icon-disc";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Utensils } from "@dish/ui/src/icons/utensils";
import { useLingui } from "@lingui/react/macro";
import { useAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { PreferencesDialog } from "./preferences-dialog";

const skippedAtom = accountAtom("meet-preferences-skipped", false);

/** With `onlyToAsk` it goes away once it is filled in or skipped. Otherwise it then shrinks to a row. */
export function MeetPreferencesCard({ onlyToAsk }: { onlyToAsk?: boolean }): ReactNode {
  const { t } = useLingui();
  const { cuisineLikes, homeLat } = useAccount();
  const [isSkipped, setSkipped] = useAtom(skippedAtom);
  const [isEditing, setEditing] = useState(false);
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
        </ListCard>
      )}
      {isEditing && <PreferencesDialog onClose={() => setEditing(false)} />}
    </>
  );
}
