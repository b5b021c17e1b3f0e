// Loaded into today's command. It holds the clock where the fixtures end, so that they never age,
// and sends what is meant for their sign-in provider to the test's own.
import { systemClock } from "../../../packages/api/src/platform/clock.ts";
import { ISSUER } from "./fixture.ts";

systemClock.now = () => new Date(process.env.CLOCK_HELD_AT);

const { fetch } = globalThis;
globalThis.fetch = (url, options) =>
  fetch(String(url).startsWith(ISSUER) ? `${process.env.PROVIDER_URL}/discovery` : url, options);
