import "@dish/expo/global.css";
import "@dish/ui/src/theme/browser.css";
import { GuardedStack } from "@dish/app/features/navigation/guarded-stack";
import { Provider } from "@dish/app/provider";

export { CrashScreen as ErrorBoundary } from "@dish/app/features/navigation/crash-screen";

export default function RootLayout() {
  return (
    <Provider>
      <GuardedStack screenOptions={{ headerShown: false }} />
    </Provider>
  );
}
