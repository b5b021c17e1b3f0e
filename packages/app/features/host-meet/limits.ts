import type { MeetDetail } from "@dish/domain/meets/meet";
import type { Person } from "@dish/domain/people/person";

export type Companion = Pick<Person, "id" | "displayName">;

/** What the form may not change, or must leave room for. */
export interface FormLimits {
  /** A planned meet: always two seats, and no audience to choose. */
  isForTwo: boolean;
  /** Whom it is being planned with. */
  companion?: Companion;
  /** The meet being edited. */
  meet?: MeetDetail;
  /** A guest has joined, so type, dish and time are settled. */
  isLocked: boolean;
}

export function limitsOf(meet: MeetDetail | undefined, withUserId?: string): FormLimits {
  return {
    meet,
    isForTwo: Boolean(withUserId) || meet?.audience === "unlisted",
    isLocked: meet?.members.some(({ role }) => role === "guest") ?? false,
  };
}
