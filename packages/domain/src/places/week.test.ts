import { expect, test } from "vitest";
import { websiteIn } from "./website";
import { typedSpans } from "./week";

test.each([
  "12:00-14:30, 19:00-00:00",
  "12h–14h30 / 19h-24h",
  "12 - 14.30;1900-0",
  "12 h-14 h 30, 19-00,",
])("reads %s", (text) => {
  expect(typedSpans(text)).toEqual([
    { from: "12:00", to: "14:30" },
    { from: "19:00", to: "00:00" },
  ]);
});

test.each(["noon", "12", "12-25", "12:60-14", "1-2-3", "7pm-11pm"])(
  "refuses the hours %s",
  (text) => {
    expect(typedSpans(text)).toBeNull();
  },
);

test.each([
  ["www.example.org/menu", "https://www.example.org/menu"],
  ["HTTP://Café.example.org", "http://xn--caf-dma.example.org/"],
  ["javascript:alert(1)", null],
  ["https://bank.example.org@other.example.org", null],
  ["http://192.168.1.1", null],
  ["printer.local", null],
  ["chef@example.org", null],
  ["see our page", null],
])("takes the website %s for %s", (text, address) => {
  expect(websiteIn(text)).toBe(address);
});
