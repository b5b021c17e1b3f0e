import { router } from "expo-router";

/**
 * expo-router records the first entry before its screens have keys, so the browser's Back would
 * mount them anew and lose what was typed. Any change of state has it record the entry again.
 */
export function renewHistoryEntry(): void {
  router.setParams({});
}
