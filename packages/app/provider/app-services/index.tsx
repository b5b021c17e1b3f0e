import { router, usePathname } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { useMeetReminders } from "../../features/meets/reminders/use-meet-reminders";
import { useReviewOutbox } from "../../features/review-form/use-review-outbox";
import { apiFailures } from "../../utils/api/call";
import { useLiveConnection } from "../live/use-live-connection";
import { watchNetwork } from "../network/watch-network";
import { usePushNotifications } from "../push/use-push-notifications";
import { useSession } from "../session/hooks";
import { onSessionEnd } from "../session/session";
import { eraseCaches } from "./erase-caches";

const PAYMENT_REQUIRED = 402;

onSessionEnd(() => void eraseCaches());

function ShopOpener(): null {
  const isInShop = usePathname() === "/shop";
  useEffect(() => {
    if (isInShop) return;
    return apiFailures.listen(({ status }) => {
      if (status === PAYMENT_REQUIRED) router.push("/shop");
    });
  }, [isInShop]);
  return null;
}

function MemberServices(): ReactNode {
  useLiveConnection();
  usePushNotifications();
  useReviewOutbox();
  useMeetReminders();
  return <ShopOpener />;
}

/** What runs behind the phone app's screens. */
export function AppServices(): ReactNode {
  const session = useSession();
  useEffect(watchNetwork, []);
  return session && <MemberServices key={session.token} />;
}
