import type { Point } from "./assessment";

/** From the app to the map page. */
export interface MapPin extends Point {
  accuracyM: number | null;
  draggable: boolean;
}

/** From the map page to the app, as JSON. */
export type MapEvent = { kind: "ready" } | { kind: "failed" } | { kind: "dragged"; point: Point };

export interface MapFrameProps {
  html: string;
  /** Null until the page is ready for it. */
  pin: MapPin | null;
  onEvent: (event: MapEvent) => void;
}
