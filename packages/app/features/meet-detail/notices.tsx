import { abilitiesIn } from "@dish/app/components/meets/abilities";
import { hasStarted } from "@dish/app/components/meets/when";
import { whyInvitedWords } from "@dish/app/components/meets/words";
import type { MeetDetail } from "@dish/domain/meets/meet";
import { Banner } from "@dish/ui/src/elements/banner";
import { Ban } from "@dish/ui/src/icons/ban";
import { Clock } from "@dish/ui/src/icons/clock";
import { Hourglass } from "@dish/ui/src/icons/hourglass";
import { Send } from "@dish/ui/src/icons/send";
import { TriangleAlert } from "@dish/ui/src/icons/triangle-alert";
import { useLingui } from "@lingui/react/macro";
import type { ReactNode } from "react";
import { LeaveButton } from "./leave-button";

/** What the viewer must know before anything else. */
export function Notices({ meet }: { meet: MeetDetail }): ReactNode {
  const { t } = useLingui();
  const { state, cancelReason, descRejectionReason: rejection } = meet;
  const { isOn, canManage } = abilitiesIn(meet);
  const whatCameBack = meet.myRole
    ? t`Joins and paid invitations were given back.`
    : t`There are other tables on the Meets tab.`;
  return (
    <>
      {state === "cancelled" && (
        <Banner
          tone="warning"
          icon={Ban}
          title={t`This meet was cancelled`}
          message={cancelReason ? t`A moderator cancelled it: ${cancelReason}` : whatCameBack}
        />
      )}
      {state === "draft" && !rejection && (
        <Banner
          tone="gold"
          icon={Hourglass}
          title={t`Not open yet`}
          message={t`It opens, and invitations go out, once a moderator has checked the description.`}
        />
      )}
      {rejection && canManage ? (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t`Your description was not accepted. Edit the meet to send another.`}
          message={rejection}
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
      {meet.invitation && (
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
