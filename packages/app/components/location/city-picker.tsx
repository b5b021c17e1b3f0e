import { CITY_ZOOM } from "@dish/app/components/map/camera";
import { QueryView } from "@dish/app/components/page/query-view";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { useDebounced } from "@dish/app/utils/use-debounced";
import { type City, searchCities } from "@dish/domain/base-map/endpoints";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { EmptyState } from "@dish/ui/src/elements/empty-state";
import { ListItem } from "@dish/ui/src/elements/list-item";
import { SearchField } from "@dish/ui/src/elements/text-field";
import { Globe } from "@dish/ui/src/icons/globe";
import { MapPin } from "@dish/ui/src/icons/map-pin";
import { useLingui } from "@lingui/react/macro";
import { useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { lastViewAtom } from "./last-view";

interface CityPickerProps {
  open: boolean;
  onClose: () => void;
  /** Left out, picking a city moves the map there, and with it the origin of whoever has no position. */
  onPick?: (city: City) => void;
}

function CitySearch({ onPick }: { onPick: (city: City) => void }) {
  const { t, i18n } = useLingui();
  const [text, setText] = useState("");
  const q = useDebounced(text.trim());
  const cities = useApiQuery(
    searchCities,
    { query: { q, language: i18n.locale === "fr" ? "fr" : "en" } },
    { keepPrevious: true, staleTime: "static" },
  );
  const empty = (
    <EmptyState icon={Globe} title={t`No such city`} message={t`Try a larger one nearby.`} />
  );
  return (
    <View className="min-h-[560px] gap-2">
      <SearchField label={t`Search cities`} value={text} onChangeText={setText} maxLength={100} />
      <QueryView query={cities} empty={empty}>
        {({ items }) => (
          <View>
            {items.map((city) => (
              <ListItem
                key={`${city.name},${city.lat},${city.lng}`}
                icon={MapPin}
                title={city.name}
                subtitle={[city.region, city.country].filter(Boolean).join(", ")}
                onPress={() => onPick(city)}
              />
            ))}
          </View>
        )}
      </QueryView>
    </View>
  );
}

export function CityPicker({ open, onClose, onPick }: CityPickerProps): ReactNode {
  const { t } = useLingui();
  const setView = useSetAtom(lastViewAtom);

  function pick(city: City) {
    onClose();
    if (onPick) onPick(city);
    else setView({ lat: city.lat, lng: city.lng, zoom: CITY_ZOOM });
  }

  return (
    <Dialog open={open} onClose={onClose} title={t`Pick a city`}>
      <CitySearch onPick={pick} />
    </Dialog>
  );
}
