import { type ApiQuery, useApiQuery } from "@dish/app/utils/api/use-api-query";
import { getDish } from "@dish/domain/dishes/endpoints";
import { getMeetProspects } from "@dish/domain/meets/endpoints";
import { useWatch } from "react-hook-form";
import type { MeetForm } from "./form";

export function useProspects({ control }: MeetForm): ApiQuery<typeof getMeetProspects> {
  const [id, type, startsAt] = useWatch({ control, name: ["dishId", "type", "startsAt"] });
  return useApiQuery(
    getMeetProspects,
    { params: { id }, query: { type, startsAt } },
    { enabled: Boolean(id && startsAt), keepPrevious: true },
  );
}

export function useChosenDish({ control }: MeetForm): ApiQuery<typeof getDish> {
  const id = useWatch({ control, name: "dishId" });
  return useApiQuery(getDish, { params: { id } }, { enabled: id !== "" });
}
