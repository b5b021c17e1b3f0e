import type { OwnedPlace } from "@dish/domain/business/endpoints";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { Check } from "@dish/ui/src/icons/check";
import { ChevronDown } from "@dish/ui/src/icons/chevron-down";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

interface PlaceSwitchProps {
  places: OwnedPlace[];
  current: OwnedPlace;
  onChange: (placeId: string) => void;
}

export function PlaceSwitch({ places, current, onChange }: PlaceSwitchProps): ReactNode {
  const { t } = useLingui();
  const [isChoosing, setChoosing] = useState(false);
  const hasNamesake = places.some(({ id, name }) => name === current.name && id !== current.id);
  const choice = places.length > 1 && {
    trailing: <ChevronDown />,
    onPress: () => setChoosing(true),
  };

  function choose(id: string) {
    onChange(id);
    setChoosing(false);
  }

  return (
    <View className="px-4">
      <ListItem
        title={current.name}
        subtitle={hasNamesake ? current.address : undefined}
        className="pt-0"
        {...choice}
      />
      <Dialog open={isChoosing} onClose={() => setChoosing(false)} title={t`Your places`}>
        <View>
          {places.map(({ id, name, address }) => (
            <ListItem
              key={id}
              title={name}
              subtitle={address}
              trailing={id === current.id ? <Check className="text-teal" /> : null}
              onPress={() => choose(id)}
            />
          ))}
        </View>
      </Dialog>
    </View>
  );
}
