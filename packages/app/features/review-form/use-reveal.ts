import { type RefObject, useCallback, useRef } from "react";
import type { ScrollView, View } from "react-native";

const MARGIN = 8;

export type Reveal = (part: View | null) => void;

interface Scrolling {
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  /** Brings a part of the content to the top, where a keyboard hides nothing under it. */
  reveal: Reveal;
}

export function useReveal(): Scrolling {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const reveal = useCallback<Reveal>((part) => {
    if (!contentRef.current) return;
    part?.measureLayout(contentRef.current, (_x, y) =>
      scrollRef.current?.scrollTo({ y: y - MARGIN }),
    );
  }, []);
  return { scrollRef, contentRef, reveal };
}
