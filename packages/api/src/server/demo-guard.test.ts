import { expect, it } from "vitest";
import { isWithinReach } from "./demo-guard";

it.each([
  // caller, Host, by default, with --lan
  ["127.0.0.1", "localhost", true, true],
  ["::ffff:127.0.0.1", "127.0.0.1", true, true],
  ["::1", "[::1]", true, true],
  ["127.0.0.1", "rebound.example", false, false],
  ["127.0.0.1", "127.0.0.1.example", false, false],
  ["127.0.0.1", "10.0.2.2", false, true],
  ["192.168.1.30", "localhost", false, true],
  ["192.168.1.30", "laptop.local", false, true],
  ["203.0.113.9", "192.168.1.20", false, false],
  ["", "localhost", false, false],
])("a caller at %j who asks for %s", (caller, host, byDefault, withLan) => {
  expect(isWithinReach("loopback", caller, host)).toBe(byDefault);
  expect(isWithinReach("lan", caller, host)).toBe(withLan);
});
