import { unproject } from "@dish/domain/geo/mercator";
import { expect, test } from "vitest";
import { layOutDots } from "./dot-layout";

const ZOOM = 17;
const at = (x: number, y: number) =>
  unproject({ x: 0.5 + x / 256 / 2 ** ZOOM, y: 0.4 + y / 256 / 2 ** ZOOM });
const dot = (name: string, x: number, y: number) => ({ id: name, name, ...at(x, y) });

test("a dot gives way to pins, the device and earlier dots, and its name must have room", () => {
  const dots = [
    dot("Under a pin", 20, 20),
    dot("Named", 0, 200),
    dot("On top of it", 10, 210),
    dot("Under its name", 50, 200),
    dot("Just below", 0, 250),
    dot("Under the device", 0, 410),
    dot("Left of a pin", -80, 0),
    dot("At the edge", 280, 600),
    dot("Alone", 0, 600),
  ];
  const around = { zoom: ZOOM, east: at(300, 0).lng, pins: [at(0, 0)], device: at(0, 400) };
  expect(layOutDots(dots, around).map(({ name, nameWidth }) => [name, nameWidth > 0])).toEqual([
    ["Named", true],
    ["Just below", false],
    ["Left of a pin", false],
    ["At the edge", false],
    ["Alone", true],
  ]);
});
