import { Button } from "@dish/ui/src/elements/button";
import { Chip, ChipGroup } from "@dish/ui/src/elements/chip";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { Text } from "@dish/ui/src/elements/text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { type Choice, useChoices } from "./chip-choices";
import { clearChips, type FilterControls, setChips } from "./filters";

function Group({ title, note, choices }: { title: string; note?: string; choices: Choice[] }) {
  if (choices.length === 0) return null;
  return (
    <View className="gap-1">
      <Text variant="label">{title}</Text>
      <ChipGroup label={title}>
        {choices.map(({ id, ...chip }) => (
          <Chip key={id} {...chip} />
        ))}
      </ChipGroup>
      {note ? <Text variant="caption">{note}</Text> : null}
    </View>
  );
}

type FilterDialogProps = Pick<FilterControls, "filters" | "sort"> & { onClose: () => void };

export function FilterDialog({ filters, sort = "best", onClose }: FilterDialogProps): ReactNode {
  const { t } = useLingui();
  const { quick, diet, price, cuisine } = useChoices(filters);
  const orders = [
    { id: "best", label: t`Best first`, value: undefined },
    { id: "nearest", label: t`Nearest first`, value: "nearest" as const },
  ].map(({ value, ...order }) => ({
    ...order,
    selected: sort === order.id,
    onPress: () => setChips({ sort: value }),
  }));
  return (
    <Dialog
      open
      onClose={onClose}
      title={t`Filters`}
      footer={
        <View className="flex-row flex-wrap gap-2">
          <Button variant="outline" onPress={clearChips}>{t`Clear filters`}</Button>
          <Button className="grow" onPress={onClose}>{t`Show results`}</Button>
        </View>
      }
    >
      <Group title={t({ message: "Order", context: "of a list" })} choices={orders} />
      <Group title={t`Show only`} choices={quick} />
      <Group
        title={t`Diet`}
        note={t`As diners say. With an allergy, ask the restaurant.`}
        choices={diet}
      />
      <Group title={t`Usual price`} choices={price} />
      <Group title={t`Cuisine`} choices={cuisine} />
    </Dialog>
  );
}
