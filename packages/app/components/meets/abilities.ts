import { isAnnounced, type Meet } from "@dish/domain/meets/meet";
import { hasStarted } from "./when";

export interface Abilities {
  isOn: boolean;
  canJoin: boolean;
  canInvite: boolean;
  canLeave: boolean;
  /** Edit, cancel and remove a guest. */
  canManage: boolean;
}

/** What the screen offers this viewer. The server decides again. */
export function abilitiesIn(meet: Meet): Abilities {
  const { state, myRole, audience } = meet;
  const isOn = isAnnounced(state);
  const isAhead = !hasStarted(meet);
  return {
    isOn,
    canJoin: isOn && isAhead && !myRole && meet.entry !== "removed",
    canInvite: state === "open" && isAhead && myRole !== null && audience !== "unlisted",
    canLeave: (isOn || state === "draft") && myRole !== null && myRole !== "host",
    canManage: (isOn || state === "draft") && isAhead && myRole === "host",
  };
}
