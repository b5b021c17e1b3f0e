import { joinFacts } from "@dish/app/components/dishes/words";
import { useApiMutation } from "@dish/app/utils/api/use-api-mutation";
import { formatDistance } from "@dish/app/utils/format";
import type { ContentCard } from "@dish/domain/moderation/endpoints";
import { mergePlace } from "@dish/domain/places/office-endpoints";
import { Button } from "@dish/ui/src/elements/button";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

/** Warns that a new place may be listed already, and files its reviews under the listed one. */
export function Namesakes({
  place: { id, namesakes = [] },
}: {
  place: NonNullable<ContentCard["place"]>;
}): ReactNode {
  const { t } = useLingui();
  const merge = useApiMutation(mergePlace);
  if (namesakes.length === 0) return null;
  return (
    <div className="mt-2 flex flex-col gap-2 rounded-lg bg-destructive-soft p-3 text-sm">
      <p className="font-semibold">{t`This place may be listed already`}</p>
      {namesakes.map((other) => (
        <div key={other.id} className="flex flex-wrap items-center justify-between gap-2">
          <span className="[overflow-wrap:anywhere]">
            {joinFacts(other.name, other.address, formatDistance(other.metres))}
          </span>
          <Button
            variant="outline"
            size="sm"
            loading={merge.isPending}
            onPress={() => merge.mutate({ params: { id }, body: { intoId: other.id } })}
          >
            {t`Use this place`}
          </Button>
        </div>
      ))}
    </div>
  );
}
