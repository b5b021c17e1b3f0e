import { formatDate, formatFigure } from "@dish/app/utils/format";
import type { CoinKind, CoinTransaction } from "@dish/domain/coins/ledger";
import { IconDisc } from "@dish/ui/src/elements/icon-disc";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Text } from "@dish/ui/src/elements/text";
import { Coins } from "@dish/ui/src/icons/coins";
import { Crown } from "@dish/ui/src/icons/crown";
import { LockOpen } from "@dish/ui/src/icons/lock-open";
import { Reply } from "@dish/ui/src/icons/reply";
import { Rocket } from "@dish/ui/src/icons/rocket";
import { Send } from "@dish/ui/src/icons/send";
import { Trophy } from "@dish/ui/src/icons/trophy";
import { UserX } from "@dish/ui/src/icons/user-x";
import type { Icon } from "@dish/ui/src/utils/create-icon";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { entryWords } from "./entry-words";

const icons: Record<CoinKind, Icon> = {
  purchase: Coins,
  reward: Trophy,
  unlock: LockOpen,
  boost: Rocket,
  invite: Send,
  refund: Reply,
  premium: Crown,
  forfeit: UserX,
  reversal: Reply,
};

export function EntryRow({ entry }: { entry: CoinTransaction }): ReactNode {
  const { t } = useLingui();
  const { kind, delta, createdAt } = entry;
  const balance = formatFigure(entry.balanceAfter);
  return (
    <ListItem
      leading={<IconDisc icon={icons[kind]} tone={delta < 0 ? "neutral" : "gold"} />}
      title={entryWords(entry)}
      subtitle={formatDate(createdAt)}
      trailing={
        <View className="ml-auto items-end">
          {delta !== 0 && (
            <Text variant="strong" className={delta > 0 ? "text-green" : undefined}>
              {`${delta > 0 ? "+" : "−"}${formatFigure(Math.abs(delta))}`}
            </Text>
          )}
          <Text variant="caption">{t`Balance ${balance}`}</Text>
        </View>
      }
    />
  );
}
