import { ApiError, hasCode } from "@dish/app/utils/api/api-error";
import { showFailure } from "@dish/app/utils/api/show-failure";
import { toast } from "@dish/ui/src/elements/toast";
import { t } from "@lingui/core/macro";
import { Linking } from "react-native";
import { CameraRefused } from "./local-photo";

export function showPickFailure(error: unknown): void {
  if (error instanceof CameraRefused) {
    toast.error(t`Allow the camera in your phone’s settings, or choose a photo from the gallery.`, {
      action: { label: t`Settings`, onClick: () => void Linking.openSettings() },
    });
  } else if (error instanceof ApiError && !hasCode(error, "offline")) {
    showFailure(error);
  } else {
    toast.error(t`This photo could not be opened. Choose another one.`);
  }
}
