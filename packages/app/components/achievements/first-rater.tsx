import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { getFirstRater } from "@dish/domain/achievements/endpoints";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { Emblem } from "./emblem";

export function FirstRater({ dishId }: { dishId: string }): ReactNode {
  const { t } = useLingui();
  const person = useApiQuery(getFirstRater, { params: { id: dishId } }).data?.person;
  if (!person) return null;
  const name = person.displayName;
  return (
    <ListItem
      leading={<Emblem code="discoverer-1" earned size={32} />}
      title={t`First rated by ${name}`}
      className="-my-2"
      onPress={() => router.push(`/person/${person.id}`)}
    />
  );
}
