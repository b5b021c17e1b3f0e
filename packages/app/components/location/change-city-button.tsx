import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Globe } from "@dish/ui/src/icons/globe";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { CityPicker } from "./city-picker";

export function ChangeCityButton(): ReactNode {
  const { t } = useLingui();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Globe}
        label={t`Change city`}
        iconClassName="text-muted-foreground"
        onPress={() => setOpen(true)}
      />
      <CityPicker open={isOpen} onClose={() => setOpen(false)} />
    </>
  );
}
