import { LocationBanner } from "@dish/app/components/location/location-banner";
import { OfflineLabel } from "@dish/app/components/page/offline-label";
import { UnsentReviews } from "@dish/app/components/review-drafts/unsent-reviews";
import { SEARCH_LIMIT } from "@dish/domain/dishes/endpoints";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { SearchField } from "@dish/ui/src/elements/text-field";
import { X } from "@dish/ui/src/icons/x";
import { useIsLargeText } from "@dish/ui/src/utils/large-text";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { View } from "react-native";
import { FilterChips } from "./filter-chips";
import type { FilterControls } from "./filters";

/** The search field and the chips, without the labels that sometimes follow them. */
export const HEADER_HEIGHT = 116;

interface SearchHeaderProps {
  controls: FilterControls;
  /** The button that swaps the map and the list. */
  toggle: ReactNode;
  /** Shown while nothing is typed. */
  locate: ReactNode;
}

export function SearchHeader({ controls, toggle, locate }: SearchHeaderProps): ReactNode {
  const { t } = useLingui();
  const { text, setText, filters, sort } = controls;
  const isLarge = useIsLargeText();
  return (
    <View pointerEvents="box-none" className="gap-1 pt-3">
      <SearchField
        label={t`What are you craving?`}
        placeholder={isLarge ? t`Craving?` : t`A dish or a restaurant`}
        value={text}
        onChangeText={setText}
        maxLength={SEARCH_LIMIT}
        className="mx-4 gap-2 border-border shadow-md"
        trailing={
          <View className="flex-row">
            {text === "" ? (
              locate
            ) : (
              <IconButton icon={X} label={t`Clear the search`} onPress={() => setText("")} />
            )}
            {toggle}
          </View>
        }
      />
      <FilterChips filters={filters} sort={sort} />
      <OfflineLabel className="mx-4" />
      <View pointerEvents="box-none" className="mx-4 items-start">
        <UnsentReviews />
      </View>
      {text === "" && <LocationBanner />}
    </View>
  );
}
