import { unproject } from "@dish/domain/geo/mercator";
import { expect, test } from "vitest";
import { layOutDots } from "./dot-layout";

const ZOOM = 17;
const at = (x: number, y: number) =>
  unproject({ x: 0.5 + x / 256 / 2 ** ZOOM, y: 0.4 + y / 256 / 2 ** ZOOM });
const dot = (name: string, x: number, y: number) => ({ id: name, name, ...at(x, y) });

test("a dot gives way to pins and earlier dots, and is named only where the name covers nothing", () => {
  const dots = [
    dot("Under a pin", 20, 20),
    dot("Hemmed in", 0, 200),
    dot("On top of it", 10, 210),
    dot("To its right", 60, 200),
    dot("Just below", 60, 240),
    dot("Alone", 0, 400),
  ];
  const laid = layOutDots(dots, [at(0, 0)], ZOOM);
  expect(laid.map(({ name, nameWidth }) => [name, nameWidth > 0])).toEqual([
    ["Hemmed in", false],
    ["To its right", true],
    ["Just below", false],
    ["Alone", true],
  ]);
});
