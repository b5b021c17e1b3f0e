import type { Position } from "@dish/domain/geo/position";
import { toast } from "@dish/ui/src/elements/toast";
import { useLingui } from "@lingui/react/macro";
import { useState } from "react";
import { openLocationSettings } from "./device-position";
import { useAskPosition } from "./use-position";

/** For a "my position" button: asks for permission, and explains a refusal or a failure. */
export function useLocate(onFound?: (position: Position) => void): {
  locate: () => void;
  isLocating: boolean;
} {
  const { t } = useLingui();
  const askPosition = useAskPosition();
  const [isLocating, setLocating] = useState(false);

  async function locate() {
    setLocating(true);
    const { position, status } = await askPosition();
    setLocating(false);
    if (position) onFound?.(position);
    else if (status === "failed") toast.error(t`Your position could not be found. Try again.`);
    else if (status === "blocked") {
      const action = openLocationSettings && { label: t`Settings`, onClick: openLocationSettings };
      toast.error(t`Location is turned off for this app. Allow it in your device’s settings.`, {
        action,
      });
    }
  }

  return { locate: () => void locate(), isLocating };
}
