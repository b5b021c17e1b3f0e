import type { BrowserContext } from "@playwright/test";

/** Chromium logs these by itself for a refusal or a lost network, which the app then handles. */
const EXPECTED = /status of 4\d\d|net::ERR_(INTERNET_DISCONNECTED|FAILED|NETWORK_CHANGED)/;

/** Collects console errors, uncaught exceptions and requests to any other host. */
export function watchForFaults(context: BrowserContext, origin: string, faults: string[]): void {
  context.on("console", (message) => {
    if (message.type() === "error" && !EXPECTED.test(message.text())) faults.push(message.text());
  });
  context.on("weberror", (thrown) => faults.push(String(thrown.error().stack)));
  context.on("request", (request) => {
    const url = request.url();
    const isOutside = url.startsWith("http") && new URL(url).port !== new URL(origin).port;
    if (isOutside) faults.push(`A request left the server: ${url}`);
  });
}
