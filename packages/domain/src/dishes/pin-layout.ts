/** The room that the server leaves for each pin, in points, its badge and label included. */
export const PIN_SIZE = { width: 84, height: 88 } as const;

/** How far the map zooms in. There, places 15 m apart have a pin each at any latitude. */
export const MAX_ZOOM = 20;
