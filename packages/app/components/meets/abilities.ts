import { isAnnounced, type Meet } from "@dish/domain/meets/meet";
import { ON_THE_WAY_MS } from "@dish/domain/meets/schedule";
import { hasStarted, startsWithin } from "./when";

export interface Abilities {
  isOn: boolean;
  /** Seated, and so near the meal that getting there and finding the table come first. */
  isOnTheWay: boolean;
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
    isOnTheWay: isOn && myRole !== null && startsWithin(meet, ON_THE_WAY_MS),
    canJoin: isOn && isAhead && !myRole && meet.entry !== "removed",
    canInvite: state === "open" && isAhead && myRole !== null && audience !== "unlisted",
    canLeave: (isOn || state === "draft") && myRole !== null && myRole !== "host",
    canManage: (isOn || state === "draft") && isAhead && myRole === "host",
  };
}
