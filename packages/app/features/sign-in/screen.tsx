import { router } from "expo-router";
import { useEffect } from "react";

/**
 * The route that providers return to. `GuardedStack` covers it until someone is signed in, and it
 * then gives way to the screen that they were on their way to.
 */
export function AfterSignInScreen(): null {
  useEffect(() => (router.canGoBack() ? router.back() : router.replace("/")), []);
  return null;
}
