/// <reference types="vite/client" />
import "@dish/app/utils/no-eval";
import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";

const files = import.meta.glob("./**/*.tsx", { base: "../app", eager: true });

/** What Metro's `require.context` gives the router on a phone. */
const routes = Object.assign(<Route,>(file: string) => files[file] as Route, {
  id: "app",
  keys: () => Object.keys(files),
  resolve: (file: string) => file,
});

registerRootComponent(() => <ExpoRoot context={routes} />);
