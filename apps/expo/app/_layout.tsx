import "../global.css";
import "@dish/ui/src/theme/browser.css";
import { Provider } from "@dish/app/provider";
import { Stack } from "expo-router";

export { CrashScreen as ErrorBoundary } from "@dish/app/features/navigation/crash-screen";

export default function RootLayout() {
  return (
    <Provider>
      <Stack screenOptions={{ headerShown: false }} />
    </Provider>
  );
}
