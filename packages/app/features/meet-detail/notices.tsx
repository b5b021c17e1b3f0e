import { abilitiesIn } from "@dish/app/components/meets/abilities";
import { ClosedWarning } from "@dish/app/components/meets/closed-warning";
import { hasStarted } from "@dish/app/components/meets/when";
import { whyInvitedWords, wishWords } from "@dish/app/components/meets/words";
import { reasonWords } from "@dish/app/components/moderation/reasons";
import type { MeetDetail } from "@dish/domain/meets/meet";
import { takesRequests } from "@dish/domain/meets/types";
import { Banner } from "@dish/ui/src/elements/banner";
import { Armchair } from "@dish/ui/src/icons/armchair";
import { Ban } from "@dish/ui/src/icons/ban";
import { Clock } from "@dish/ui/src/icons/clock";
import { Hourglass } from "@dish/ui/src/icons/hourglass";
import { Send } from "@dish/ui/src/icons/send";
import { TriangleAlert } from "@dish/ui/src/icons/triangle-alert";
import { plural } from "@lingui/core/macro";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { LeaveButton } from "./leave-button";
import { cancelCauseWords } from "./words";

function WishNotice({ meet }: { meet: MeetDetail }) {
  const { t } = useLingui();
  const { myWish, waiting } = meet;
  if (!myWish) return null;
  const place =
    waiting > 0
      ? plural(waiting, { one: "# person is ahead of you.", other: "# people are ahead of you." })
      : t`You are first in line.`;
  const turn = takesRequests(meet)
    ? t`If the seat comes free, the host sees your request.`
    : t`${place} A freed seat is held for you in your turn. Waiting uses no join.`;
  const messages = {
    waiting: turn,
    held: t`After that, it passes to the next in line.`,
    asking: t`The host sees your profile and chooses. It uses a join only if they accept.`,
  };
  return (
    <Banner
      tone={myWish.state === "held" ? "teal" : "gold"}
      icon={myWish.state === "held" ? Armchair : Hourglass}
      title={wishWords(meet) ?? undefined}
      message={messages[myWish.state]}
    />
  );
}

/** What the viewer must know before anything else. */
export function Notices({ meet }: { meet: MeetDetail }): ReactNode {
  const { t } = useLingui();
  const { state, cancelCause, descRejectionReason: rejection } = meet;
  const cancelReason = meet.cancelReason && reasonWords(meet.cancelReason);
  const { isOn, canManage } = abilitiesIn(meet);
  const whatCameBack = meet.myRole
    ? t`Joins and paid invitations were given back.`
    : t`There are other tables on the Meets tab.`;
  const whyCancelled = cancelCause
    ? `${t(cancelCauseWords[cancelCause])} ${whatCameBack}`
    : whatCameBack;
  return (
    <>
      {state === "cancelled" && (
        <Banner
          tone="warning"
          icon={Ban}
          title={t`This meet was cancelled`}
          message={cancelReason ? t`A moderator cancelled it: ${cancelReason}` : whyCancelled}
        />
      )}
      {state === "draft" && !rejection && (
        <Banner
          tone="gold"
          icon={Hourglass}
          title={t`Not open yet`}
          message={t`It opens, and invitations go out, once a moderator has checked your words.`}
        />
      )}
      {rejection && canManage ? (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t`Your description was not accepted. Edit the meet to send another.`}
          message={reasonWords(rejection)}
        />
      ) : null}
      {isOn && hasStarted(meet) && !meet.myRole && (
        <Banner icon={Clock} message={t`This meet has started, so it can no longer be joined.`} />
      )}
      {meet.sharesTableWithBlocked && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          message={t`Someone you blocked has a seat here. They have not been told.`}
          action={<LeaveButton meet={meet} size="sm" />}
        />
      )}
      {isOn && !hasStarted(meet) && (
        <ClosedWarning opening={meet.booked ? null : meet.opening} startsAt={meet.startsAt} />
      )}
      {isOn && meet.entry === "removed" && (
        <Banner
          icon={Ban}
          message={t`You no longer have a seat here. There are other tables on the Meets tab.`}
        />
      )}
      <WishNotice meet={meet} />
      {meet.invitation && !meet.myWish && (
        <Banner
          tone="teal"
          icon={Send}
          title={t`You are invited`}
          message={whyInvitedWords(meet.invitation, meet)}
        />
      )}
    </>
  );
}
