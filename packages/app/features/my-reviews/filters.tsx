import { cuisineName } from "@dish/app/components/cuisines/names";
import type { DiaryQuery, DiarySummary } from "@dish/domain/reviews/visit";
import { Chip, ChipGroup, ChipRow } from "@dish/ui/src/elements/chip";
import { Dialog } from "@dish/ui/src/elements/dialog";
import { CircleAlert } from "@dish/ui/src/icons/circle-alert";
import { MapIcon } from "@dish/ui/src/icons/map";
import { Star } from "@dish/ui/src/icons/star";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

export type DiaryFilter = Pick<DiaryQuery, "rating" | "cuisine" | "rejected">;

export function isFiltered(filter: DiaryFilter): boolean {
  return Object.values(filter).some(Boolean);
}

interface FiltersProps {
  filter: DiaryFilter;
  summary: DiarySummary | undefined;
  onChange: (filter: DiaryFilter) => void;
}

export function Filters({ filter, summary, onChange }: FiltersProps): ReactNode {
  const { t } = useLingui();
  const [isChoosing, setChoosing] = useState(false);
  const { rating, cuisine, rejected } = filter;

  function toggle<Key extends keyof DiaryFilter>(key: Key, value: DiaryFilter[Key]) {
    onChange({ ...filter, [key]: filter[key] === value ? undefined : value });
    setChoosing(false);
  }

  return (
    <>
      <ChipRow label={t`Filters`} className="-mx-4">
        <Chip multiple label={t`All`} selected={!isFiltered(filter)} onPress={() => onChange({})} />
        {(Boolean(summary?.rejected) || rejected) && (
          <Chip
            multiple
            icon={CircleAlert}
            tone="warning"
            label={t`To mend`}
            selected={Boolean(rejected)}
            onPress={() => toggle("rejected", "true")}
          />
        )}
        <Chip
          multiple
          icon={Star}
          tone="gold"
          label="5"
          selected={rating === 5}
          onPress={() => toggle("rating", 5)}
        />
        <Chip
          multiple
          label={cuisine ? cuisineName(cuisine) : t`Cuisine`}
          selected={Boolean(cuisine)}
          disabled={!summary}
          onPress={() => setChoosing(true)}
        />
        <Chip icon={MapIcon} label={t`On the map`} onPress={() => router.navigate("/?by=me")} />
      </ChipRow>
      <Dialog open={isChoosing} title={t`Cuisine`} onClose={() => setChoosing(false)}>
        <ChipGroup label={t`Cuisine`}>
          {summary?.cuisines.map((one) => (
            <Chip
              key={one}
              label={cuisineName(one)}
              selected={one === cuisine}
              onPress={() => toggle("cuisine", one)}
            />
          ))}
        </ChipGroup>
      </Dialog>
    </>
  );
}
