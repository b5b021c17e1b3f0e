import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { usePagedQuery } from "@dish/app/utils/api/use-paged-query";
import type { Dish } from "@dish/domain/dishes/dish";
import { mergeDish, searchCatalogue } from "@dish/domain/dishes/endpoints";
import { PagedRows } from "@dish/next/features/office/paged-rows";
import { Chip, ChipGroup } from "@dish/ui/src/elements/chip";
import { ConfirmDialog } from "@dish/ui/src/elements/confirm-dialog";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";

export function MergeDialog({ dish, onClose }: { dish: Dish; onClose: () => void }): ReactNode {
  const { t } = useLingui();
  const { id, name, placeId, placeName } = dish;
  const [intoId, setIntoId] = useState<string>();
  const menu = usePagedQuery(searchCatalogue, { query: { placeId } });
  const merge = useApiMutation(mergeDish, { onSuccess: onClose });
  const others = menu.items.filter((other) => other.id !== id);
  const none = <Text>{t`${placeName} has no other dish.`}</Text>;

  return (
    <ConfirmDialog
      open
      destructive
      title={t`Merge “${name}” into…`}
      description={t`Its reviews move to the dish that you choose. Someone who reviewed both keeps one review, with the visits of both. This cannot be undone.`}
      confirmLabel={t`Merge`}
      disabled={!intoId}
      loading={merge.isPending}
      onConfirm={() => intoId && merge.mutate({ params: { id }, body: { intoId } })}
      onClose={onClose}
    >
      <PagedRows query={menu} empty={none}>
        {others.length === 0 && none}
        <ChipGroup label={t`Dish to keep`}>
          {others.map((other) => (
            <Chip
              key={other.id}
              label={`${other.name} (${other.reviewCount})`}
              selected={other.id === intoId}
              onPress={() => setIntoId(other.id)}
            />
          ))}
        </ChipGroup>
      </PagedRows>
    </ConfirmDialog>
  );
}
