import { accountAtom } from "@dish/app/provider/kv/atoms";

/** Whether events are shown as they arrive. The notifications list has them either way. */
export const notificationsEnabledAtom = accountAtom("notifications-enabled", true);
