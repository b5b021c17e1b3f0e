import type { Position } from "@dish/domain/geo/position";
import type { ReactNode } from "react";
import type { Camera, Size } from "./camera";

/** What the phone's map and the browser's have in common. */
export interface MapCanvasProps {
  /** The map glides to it whenever it changes. */
  camera: Camera;
  size: Size;
  label: string;
  /** Called once a movement has ended. */
  onMoved: (camera: Camera) => void;
  /** `MapMarker`s, or components that render them. */
  children?: ReactNode;
}

export interface MapMarkerProps {
  position: Position;
  /** Fixed, because Android draws a marker into a bitmap of the size it first had. */
  size: Size;
  /** From the position to the marker's centre, in points. */
  offset?: { x: number; y: number };
  layer: number;
  label: string;
  /** False until its picture has loaded. A phone keeps redrawing it until then. */
  isDrawn?: boolean;
  onPress?: () => void;
  children: ReactNode;
}

export const GLIDE_MS = 450;

/** A sheet's round corners may cover this much of the map's bottom, so credits keep above it. */
export const COVERED_EDGE = 20;
