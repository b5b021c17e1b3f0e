import { openingWords } from "@dish/app/components/places/opening-words";
import type { Opening } from "@dish/domain/places/opening";
import { Banner } from "@dish/ui/src/elements/banner";
import { TriangleAlert } from "@dish/ui/src/icons/triangle-alert";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

interface ClosedWarningProps {
  /** The place's state at the start. */
  opening: Opening | null | undefined;
  startsAt: string;
}

export function ClosedWarning({ opening, startsAt }: ClosedWarningProps): ReactNode {
  const { t } = useLingui();
  if (!opening || opening.open) return null;
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t`By its hours, the place is closed then`}
      message={openingWords(opening, new Date(startsAt)) ?? ""}
    />
  );
}
