import { ActionMenu } from "@dish/ui/src/elements/action-menu";
import { Camera } from "@dish/ui/src/icons/camera";
import { Images } from "@dish/ui/src/icons/images";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import type { PhotoSource } from "./local-photo";

interface PhotoSourceMenuProps {
  open: boolean;
  onClose: () => void;
  onPick: (source: PhotoSource) => void;
}

export function PhotoSourceMenu({ onPick, ...menu }: PhotoSourceMenuProps): ReactNode {
  const { t } = useLingui();
  return (
    <ActionMenu
      {...menu}
      title={t`Add a photo`}
      actions={[
        { label: t`Take a photo`, icon: Camera, onPress: () => onPick("camera") },
        { label: t`Choose from the gallery`, icon: Images, onPress: () => onPick("gallery") },
      ]}
    />
  );
}
