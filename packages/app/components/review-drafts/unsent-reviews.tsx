import { Chip } from "@dish/ui/src/elements/chip";
import { CircleAlert } from "@dish/ui/src/icons/circle-alert";
import { Send } from "@dish/ui/src/icons/send";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import { router } from "expo-router";
import { useAtomValue } from "jotai";
import type { ReactNode } from "react";
import { useReviewDrafts } from "./drafts";
import { progressAtom } from "./send";

/** Says that a submitted review is still only on this device. Otherwise it draws nothing. */
export function UnsentReviews(): ReactNode {
  const { t } = useLingui();
  const progress = useAtomValue(progressAtom);
  const unsent = useReviewDrafts().filter(({ stage }) => stage !== "writing");
  const count = unsent.length;
  if (count === 0) return null;
  const isSending = unsent.some(({ key }) => key in progress);
  return (
    <Chip
      icon={isSending ? Send : CircleAlert}
      tone={isSending ? "teal" : "gold"}
      label={
        isSending
          ? t`Sending`
          : plural(count, { one: "A review is not sent yet", other: "# reviews are not sent yet" })
      }
      onPress={() => router.push("/my-reviews")}
    />
  );
}
