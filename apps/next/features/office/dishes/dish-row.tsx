import { cuisineName } from "@dish/app/components/cuisines/names";
import { DishPhoto } from "@dish/app/components/dishes/dish-photo";
import { joinFacts, reviewCountWords } from "@dish/app/components/dishes/words";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import type { Dish } from "@dish/domain/dishes/dish";
import { restoreDish } from "@dish/domain/dishes/endpoints";
import { Row } from "@dish/next/features/office/row";
import { Badge } from "@dish/ui/src/elements/badge";
import { Button } from "@dish/ui/src/elements/button";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { MergeDialog } from "./merge-dialog";
import { RenameDialog } from "./rename-dialog";

interface DishRowProps {
  dish: Dish & { placeAddress: string };
  /** Left out when the list already shows this dish's place. */
  onShowPlace?: () => void;
}

export function DishRow({ dish, onShowPlace }: DishRowProps): ReactNode {
  const { t } = useLingui();
  const [dialog, setDialog] = useState<"rename" | "merge">();
  const restore = useApiMutation(restoreDish);
  const close = () => setDialog(undefined);
  return (
    <Row
      picture={<DishPhoto of={dish} className="h-16 w-16" />}
      title={
        <>
          {dish.name}
          {dish.retired && <Badge tone="warning" label={t`Off the map`} className="self-center" />}
        </>
      }
      lines={[
        joinFacts(dish.placeName, dish.placeAddress),
        joinFacts(cuisineName(dish.cuisine), reviewCountWords(dish.reviewCount)),
      ]}
    >
      {dish.retired && (
        <Button
          variant="outline"
          size="sm"
          loading={restore.isPending}
          onPress={() => restore.mutate({ params: { id: dish.id } })}
        >
          {t`Put back on the map`}
        </Button>
      )}
      <Button variant="outline" size="sm" onPress={() => setDialog("rename")}>{t`Rename`}</Button>
      <Button variant="outline" size="sm" onPress={() => setDialog("merge")}>{t`Merge`}</Button>
      {onShowPlace && (
        <Button variant="link" size="sm" onPress={onShowPlace}>{t`All dishes here`}</Button>
      )}
      {dialog === "rename" && <RenameDialog dish={dish} onClose={close} />}
      {dialog === "merge" && <MergeDialog dish={dish} onClose={close} />}
    </Row>
  );
}
