import { QueryView } from "@dish/app/components/page/query-view";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import { useDebounced } from "@dish/app/utils/use-debounced";
import type { Position } from "@dish/domain/geo/position";
import { searchPlaces } from "@dish/domain/places/endpoints";
import type { Place } from "@dish/domain/places/place";
import { SkeletonRows } from "@dish/ui/src/elements/skeleton";
import { Text } from "@dish/ui/src/elements/text";
import { SearchField } from "@dish/ui/src/elements/text-field";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { PlaceRows } from "./place-rows";

const QUERY_LIMIT = 100;

interface PlaceSearchProps {
  /** Results are nearest to it first, and show how far they are. */
  position?: Position;
  initialText?: string;
  onPick: (place: Place) => void;
  /** Shown under the field. */
  note?: ReactNode;
  /** Shown after the matches, once they are those of what was typed. */
  after?: (typed: string) => ReactNode;
}

export function PlaceSearch({
  position,
  initialText = "",
  onPick,
  note,
  after,
}: PlaceSearchProps): ReactNode {
  const { t } = useLingui();
  const [text, setText] = useState(initialText);
  const q = useDebounced(text.trim());
  const hasQuestion = Boolean(q || position);
  const places = useApiQuery(
    searchPlaces,
    { query: { ...position, q: q || undefined } },
    // The nearest places, loaded at the door, are still there in a cellar.
    { enabled: hasQuestion, keepPrevious: true, keepOffline: !q },
  );
  const isOutdated = places.isPlaceholderData && places.isPaused;

  return (
    <View className="gap-3">
      <SearchField
        label={t`Search for a place`}
        value={text}
        maxLength={QUERY_LIMIT}
        onChangeText={setText}
      />
      {note}
      {hasQuestion && (
        <QueryView
          query={isOutdated ? { ...places, data: undefined } : places}
          skeleton={<SkeletonRows count={3} />}
          empty={
            <Text variant="muted" className="py-3 text-center">
              {q ? t`No listed place matches “${q}”.` : t`No place is listed here yet.`}
            </Text>
          }
        >
          {({ items }) => <PlaceRows places={items} from={position} onPick={onPick} />}
        </QueryView>
      )}
      {places.isSuccess && !places.isPlaceholderData && after?.(q)}
    </View>
  );
}
