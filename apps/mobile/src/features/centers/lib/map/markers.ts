import Supercluster from "supercluster";

import type { Coordinates } from "../coordinates";
import { type Camera, getWorldSize, MAX_ZOOM, projectToScreen, type Size } from "./camera";
import { type Point, projectToWorld } from "./projection";

export type MapPin = Coordinates & { id: string; number: number; name: string };

/** `position` is in screen points. */
export type Marker = { key: string; position: Point } & (
  { kind: "pin"; pin: MapPin } | { kind: "cluster"; pinCount: number; expansionCamera: Camera }
);

export type PinIndex = Supercluster<MapPin>;

const CLUSTER_RADIUS = 36;
const WHOLE_WORLD: [number, number, number, number] = [-180, -85, 180, 85];

export function createPinIndex(pins: MapPin[]): PinIndex {
  return new Supercluster<MapPin>({
    radius: CLUSTER_RADIUS,
    extent: getWorldSize(0),
    maxZoom: MAX_ZOOM - 1,
  }).load(
    pins.map((pin) => ({
      type: "Feature",
      properties: pin,
      geometry: { type: "Point", coordinates: [pin.lng, pin.lat] },
    })),
  );
}

export function getPinMarker(pin: MapPin, camera: Camera, viewport: Size): Marker {
  const position = projectToScreen(projectToWorld(pin), camera, viewport);
  return { kind: "pin", key: pin.id, position, pin };
}

/** The pins inside the viewport, with those that would overlap merged into clusters. */
export function getVisibleMarkers(index: PinIndex, camera: Camera, viewport: Size): Marker[] {
  return index
    .getClusters(WHOLE_WORLD, Math.round(camera.zoom))
    .map(({ properties, geometry }): Marker => {
      if (!("cluster" in properties)) return getPinMarker(properties, camera, viewport);
      const [lng = 0, lat = 0] = geometry.coordinates;
      const point = projectToWorld({ lat, lng });
      return {
        kind: "cluster",
        key: `cluster-${properties.cluster_id}`,
        position: projectToScreen(point, camera, viewport),
        pinCount: properties.point_count,
        expansionCamera: { ...point, zoom: index.getClusterExpansionZoom(properties.cluster_id) },
      };
    })
    .filter(
      ({ position: { x, y } }) => x > 0 && x < viewport.width && y > 0 && y < viewport.height,
    );
}
