import Constants from "expo-constants";

const DEFAULT_PORT = 3000;

/** In development the server runs on the machine that serves the bundle. */
function developmentServer(): string {
  const host = Constants.expoConfig?.hostUri?.split(":")[0] ?? "localhost";
  return `http://${host}:${DEFAULT_PORT}`;
}

export function serverUrl(): string {
  return process.env.EXPO_PUBLIC_SERVER_URL?.replace(/\/+$/, "") || developmentServer();
}

export function appVersion(): string | undefined {
  return Constants.expoConfig?.version;
}

/** Changes when the app is updated. */
export function buildName(): string | undefined {
  return appVersion();
}
