import { usePremiumEnd } from "@dish/app/components/coins/use-premium-end";
import { useMeetReminders } from "@dish/app/components/meets/reminders/use-meet-reminders";
import { usePushNotifications } from "@dish/app/components/notifications/use-push-notifications";
import { useReviewOutbox } from "@dish/app/components/review-drafts/use-review-outbox";
import { useInterruptedPurchases } from "@dish/app/provider/billing/use-checkout";
import { useLiveConnection } from "@dish/app/provider/live/use-live-connection";
import { watchNetwork } from "@dish/app/provider/network/watch-network";
import { useCurrentSession } from "@dish/app/provider/session/hooks";
import { onSessionEnd } from "@dish/app/provider/session/session";
import { apiFailures } from "@dish/app/utils/api/call";
import { router, usePathname } from "expo-router";
import { type ReactNode, useEffect } from "react";
import { startBackgroundChecks } from "./background-check";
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
  useEffect(startBackgroundChecks, []);
  useLiveConnection();
  usePushNotifications();
  useReviewOutbox();
  usePremiumEnd();
  useInterruptedPurchases();
  useMeetReminders();
  return <ShopOpener />;
}

/** What runs behind the phone app's screens. */
export function AppServices(): ReactNode {
  const session = useCurrentSession();
  useEffect(watchNetwork, []);
  return session && <MemberServices key={session.token} />;
}
