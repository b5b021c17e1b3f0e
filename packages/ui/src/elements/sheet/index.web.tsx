import { mergeClasses } from "@dish/ui/src/utils/class-names";
import { type PointerEvent, type ReactNode, useImperativeHandle, useRef, useState } from "react";
import { View } from "react-native";
import { CONTENT_PADDING, Grip, type SheetProps, useSurface } from "./shared";

/** Less than this is a tap. */
const DRAG_FROM = 8;
/** A drag goes further than the finger did, so that a short one reaches the next height. */
const MOMENTUM = 2;
/** At the list's start, a finger that pulls down lowers the sheet. */
const SCROLLS_OR_LOWERS = "[touch-action:pan-down] data-[scrolled]:[touch-action:auto]";

/** The phone's sheet and its animation libraries would be a quarter of the browser's first load. */
export function Sheet(props: SheetProps): ReactNode {
  const { ref, snapPoints, onChange, containerStyle, header, scrollKey, children } = props;
  const [index, setIndex] = useState(0);
  const [pulled, setPulled] = useState(0);
  const pressedAt = useRef<number>(undefined);
  const top = snapPoints.length - 1;
  const restsAt = snapPoints[index] ?? 0;
  const height = Math.min(Math.max(restsAt + pulled, snapPoints[0] ?? 0), snapPoints[top] ?? 0);

  function snapToIndex(next: number) {
    setIndex(next);
    onChange?.(next);
  }
  useImperativeHandle(ref, () => ({ snapToIndex }));

  function press({ clientY, target, pointerId }: PointerEvent) {
    pressedAt.current = clientY;
    // A mouse leaves by the top edge before it has moved enough to drag. A finger is held already.
    if (target instanceof Element) target.setPointerCapture(pointerId);
  }

  function drag({ buttons, clientY, currentTarget, pointerId }: PointerEvent) {
    const distance = buttons && pressedAt.current ? pressedAt.current - clientY : 0;
    if (!pulled && Math.abs(distance) < DRAG_FROM) return;
    currentTarget.setPointerCapture(pointerId);
    setPulled(distance);
  }

  /** Also when the browser takes the finger over, to scroll the list. */
  function letGo() {
    pressedAt.current = undefined;
    setPulled(0);
  }

  function release() {
    const gaps = snapPoints.map((point) => Math.abs(point - restsAt - pulled * MOMENTUM));
    if (pulled) snapToIndex(gaps.indexOf(Math.min(...gaps)));
    letGo();
  }

  return (
    <View
      className={mergeClasses(
        "absolute inset-x-0 bottom-0",
        !pulled && "motion-safe:transition-[height]",
      )}
      style={[containerStyle, useSurface(), { height }]}
    >
      <div
        className="flex min-h-0 flex-1 touch-none select-none flex-col"
        onPointerDown={press}
        onPointerMove={drag}
        onPointerUp={release}
        onPointerCancel={letGo}
      >
        <Grip />
        {header}
        {/* biome-ignore lint/a11y/noStaticElementInteractions: it only hears of its controls' focus */}
        <div
          key={scrollKey}
          className={mergeClasses(
            "min-h-0 flex-1 overflow-y-auto",
            index < top ? "touch-none" : SCROLLS_OR_LOWERS,
          )}
          onScroll={({ currentTarget: list }) =>
            list.toggleAttribute("data-scrolled", list.scrollTop > 0)
          }
          onFocus={({ target }) => target.matches(":focus-visible") && snapToIndex(top)}
        >
          <View style={CONTENT_PADDING}>{children}</View>
        </div>
      </div>
    </View>
  );
}
