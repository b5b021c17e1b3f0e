import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import { listDishMeets } from "@dish/domain/meets/endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { Section } from "@dish/ui/src/elements/section";
import { Text } from "@dish/ui/src/elements/text";
import { Plus } from "@dish/ui/src/icons/plus";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { CardList } from "./card-list";
import { MeetCard } from "./meet-card";

export function DishMeets({ dishId }: { dishId: string }): ReactNode {
  const { t } = useLingui();
  const meets = usePagedQuery(listDishMeets, { params: { id: dishId } });
  const host = (
    <Button
      variant="link"
      size="sm"
      icon={Plus}
      className="-mr-3"
      onPress={() => router.push(`/meet/new?dishId=${dishId}`)}
    >
      {t`Host a meet`}
    </Button>
  );
  return (
    <Section title={t`Eat it together`} aside={host} className="gap-1">
      <CardList
        query={meets}
        items={meets.items}
        empty={<Text variant="muted">{t`Nobody has planned a meet around this dish yet.`}</Text>}
      >
        {(meet) => <MeetCard meet={meet} />}
      </CardList>
    </Section>
  );
}
