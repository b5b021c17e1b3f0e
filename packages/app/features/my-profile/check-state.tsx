import { useAccount } from "@dish/app/provider/session/hooks";
import { Banner } from "@dish/ui/src/elements/banner";
import { CircleAlert } from "@dish/ui/src/icons/circle-alert";
import { Hourglass } from "@dish/ui/src/icons/hourglass";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";

/** Says where the bio or the photo stands with the moderators, unless it is published. */
export function CheckState({ of }: { of: "bio" | "photo" }): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const rejection = account[`${of}Rejection`];
  const words = {
    bio: {
      waiting: t`Your new bio is visible once checked.`,
      rejected: t`Your bio was not published`,
    },
    photo: {
      waiting: t`Your new photo is visible once checked.`,
      rejected: t`Your profile photo was not approved`,
    },
  }[of];

  if (rejection) {
    return <Banner tone="warning" icon={CircleAlert} title={words.rejected} message={rejection} />;
  }
  return (
    account[`${of}Status`] === "pending" && <Banner icon={Hourglass} message={words.waiting} />
  );
}
