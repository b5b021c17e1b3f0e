import { type ApiQuery, useApiQuery } from "@dish/app/utils/api/use-api-query";
import { getDish } from "@dish/domain/dishes/endpoints";
import { useWatch } from "react-hook-form";
import type { MeetForm } from "./form";

export function useChosenDish({ control }: MeetForm): ApiQuery<typeof getDish> {
  const id = useWatch({ control, name: "dishId" });
  return useApiQuery(getDish, { params: { id } }, { enabled: id !== "" });
}
