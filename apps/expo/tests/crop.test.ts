import { fullCrop, inWholePixels, moved, zoomed } from "@dish/app/components/photos/crop-geometry";
import fc from "fast-check";

const side = fc.integer({ min: 16, max: 2048 });
const shift = fc.double({ min: -2, max: 2, noNaN: true });
const gesture = fc.tuple(shift, shift, fc.double({ min: 0.2, max: 5, noNaN: true }));

test("no run of drags and pinches takes the crop outside the photo", () => {
  fc.assert(
    fc.property(fc.record({ width: side, height: side }), fc.array(gesture), (photo, gestures) => {
      const crop = gestures.reduce(
        (before, [right, down, factor]) => zoomed(photo, moved(photo, before, right, down), factor),
        fullCrop(photo),
      );
      const { x, y, width, height } = inWholePixels(crop);
      expect(crop.width / crop.height).toBeCloseTo(4 / 3);
      expect(
        Math.min(x, y, photo.width - x - width, photo.height - y - height),
      ).toBeGreaterThanOrEqual(0);
    }),
    { seed: 7 },
  );
});
