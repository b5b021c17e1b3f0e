import type { ReviewFormHandle } from "@dish/app/components/review-drafts/values";
import { formatDay } from "@dish/app/utils/format";
import { Banner } from "@dish/ui/src/elements/banner";
import { Button } from "@dish/ui/src/elements/button";
import { Calendar } from "@dish/ui/src/icons/calendar";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { useWatch } from "react-hook-form";

/** The day's own field is out of sight, so this says that the photo has set it. */
export function PhotoDayNote({
  form,
  today,
}: {
  form: ReviewFormHandle;
  today: string;
}): ReactNode {
  const { t } = useLingui();
  const [photo, eatenOn] = useWatch({ control: form.control, name: ["photo", "eatenOn"] });
  if (photo?.taken?.day !== eatenOn || eatenOn >= today) return null;
  const day = formatDay(eatenOn);
  return (
    <Banner
      icon={Calendar}
      className="py-0 pr-0"
      message={t`Eaten ${day}, as the photo says`}
      action={
        <Button variant="link" size="sm" onPress={() => form.setValue("eatenOn", today)}>
          {t`Use today`}
        </Button>
      }
    />
  );
}
