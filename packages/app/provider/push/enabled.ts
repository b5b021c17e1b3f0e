import { accountAtom, deviceAtom } from "@dish/app/provider/kv/atoms";
import { atom } from "jotai";

/** Kept for the device, since signing out erases an account's values. */
const chosenAtom = deviceAtom<boolean | null>("notifications-enabled", null);
/** Where 0.1.0 stored the choice. */
const storedWithAccountAtom = accountAtom("notifications-enabled", true);

/** Whether events are shown as they arrive. The notifications list has them either way. */
export const notificationsEnabledAtom = atom(
  (get) => get(chosenAtom) ?? get(storedWithAccountAtom),
  (_get, set, enabled: boolean) => set(chosenAtom, enabled),
);
