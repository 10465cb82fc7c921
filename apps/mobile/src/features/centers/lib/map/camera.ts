import type { Point } from "./projection";

/** The world point at the center of the viewport, and the Web Mercator zoom. */
export type Camera = Point & { zoom: number };
export type Size = { width: number; height: number };
export type Bounds = { left: number; top: number; right: number; bottom: number };

export const MIN_ZOOM = 1.5;
export const MAX_ZOOM = 13;

/** The contiguous United States in a phone-sized viewport. */
const COUNTRY_CAMERA: Camera = { x: 0.233, y: 0.384, zoom: 2.8 };

const MAX_FIT_ZOOM = 11;
// The right side also clears the zoom buttons, and the bottom the attribution.
const FIT_PADDING = { left: 34, top: 32, right: 76, bottom: 44 };

function clamp(value: number, minimum: number, maximum: number): number {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
}

/** Width of the whole world in screen points. */
export function getWorldSize(zoom: number): number {
  "worklet";
  return 256 * 2 ** zoom;
}

export function projectToScreen(point: Point, camera: Camera, viewport: Size): Point {
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (point.x - camera.x) * worldSize + viewport.width / 2,
    y: (point.y - camera.y) * worldSize + viewport.height / 2,
  };
}

/** The drawn area extends half a viewport past each edge, so that a drag uncovers a drawn map. */
export function getCanvasBounds({ width, height }: Size): Bounds {
  return { left: -width / 2, top: -height / 2, right: width * 1.5, bottom: height * 1.5 };
}

export function unprojectFromScreen(point: Point, camera: Camera, viewport: Size): Point {
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: camera.x + (point.x - viewport.width / 2) / worldSize,
    y: camera.y + (point.y - viewport.height / 2) / worldSize,
  };
}

/** Moves the map's content by `offset` screen points. */
export function panCamera(camera: Camera, offset: Point): Camera {
  "worklet";
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: clamp(camera.x - offset.x / worldSize, 0, 1),
    y: clamp(camera.y - offset.y / worldSize, 0, 1),
    zoom: camera.zoom,
  };
}

/** Zooms so that the content at `focus`, in screen points from the viewport center, stays put. */
export function zoomCamera(camera: Camera, zoomChange: number, focus: Point): Camera {
  "worklet";
  const zoom = clamp(camera.zoom + zoomChange, MIN_ZOOM, MAX_ZOOM);
  const shift = 1 / getWorldSize(camera.zoom) - 1 / getWorldSize(zoom);
  return { x: camera.x + focus.x * shift, y: camera.y + focus.y * shift, zoom };
}

/** The closest camera that shows all of `points` with room for their pins. */
export function fitCamera(points: Point[], viewport: Size): Camera {
  if (points.length === 0) return COUNTRY_CAMERA;
  const xValues = points.map(({ x }) => x);
  const yValues = points.map(({ y }) => y);
  const [left, right] = [Math.min(...xValues), Math.max(...xValues)];
  const [top, bottom] = [Math.min(...yValues), Math.max(...yValues)];
  const worldSize = Math.min(
    Math.max(1, viewport.width - FIT_PADDING.left - FIT_PADDING.right) / (right - left),
    Math.max(1, viewport.height - FIT_PADDING.top - FIT_PADDING.bottom) / (bottom - top),
  );
  const zoom = clamp(Math.log2(worldSize / getWorldSize(0)), MIN_ZOOM, MAX_FIT_ZOOM);
  return panCamera(
    { x: (left + right) / 2, y: (top + bottom) / 2, zoom },
    {
      x: (FIT_PADDING.left - FIT_PADDING.right) / 2,
      y: (FIT_PADDING.top - FIT_PADDING.bottom) / 2,
    },
  );
}
