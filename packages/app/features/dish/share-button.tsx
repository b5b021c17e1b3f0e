import { serverUrl } from "@dish/app/utils/api/server";
import { useApiQuery } from "@dish/app/utils/api/use-api-query";
import type { Dish } from "@dish/domain/dishes/dish";
import { getSharePhoto } from "@dish/domain/places/shared-dish";
import { ActionMenu } from "@dish/ui/src/elements/action-menu";
import { IconButton } from "@dish/ui/src/elements/icon-button";
import { Camera } from "@dish/ui/src/icons/camera";
import { LinkIcon } from "@dish/ui/src/icons/link";
import { Share2 } from "@dish/ui/src/icons/share-2";
import { useLingui } from "@lingui/react/macro";
import { type ReactNode, useState } from "react";
import { shareLink } from "./share-link";

/** Only someone with a photo of their own is asked whether to show it. */
export function ShareButton({
  dish: { id, ownRating },
}: {
  dish: Pick<Dish, "id" | "ownRating">;
}): ReactNode {
  const { t } = useLingui();
  const [isAsking, setAsking] = useState(false);
  const photo = useApiQuery(getSharePhoto, { params: { id } }, { enabled: Boolean(ownRating) }).data
    ?.photo;
  const link = `${serverUrl()}/dish/${id}`;
  return (
    <>
      <IconButton
        variant="floating"
        icon={Share2}
        label={t`Share`}
        onPress={() => (photo ? setAsking(true) : shareLink(link))}
      />
      <ActionMenu
        open={isAsking}
        onClose={() => setAsking(false)}
        title={t`Share this dish`}
        description={t`Anyone with the link sees the dish and its rating, but no names.`}
        actions={[
          {
            icon: Camera,
            label: t`With my photo`,
            onPress: () => shareLink(`${link}?photo=${photo}`),
          },
          { icon: LinkIcon, label: t`Without a photo`, onPress: () => shareLink(link) },
        ]}
      />
    </>
  );
}
