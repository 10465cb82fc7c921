import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";

import { IconButton } from "@/shared/components";

import type { Coordinates } from "../../lib/coordinates";
import {
  fitCamera,
  MAX_ZOOM,
  MIN_ZOOM,
  projectToScreen,
  type Size,
  zoomCamera,
} from "../../lib/map/camera";
import {
  createPinIndex,
  getPinMarker,
  getVisibleMarkers,
  type MapPin,
} from "../../lib/map/markers";
import { projectToWorld } from "../../lib/map/projection";
import type { TileSet } from "../../lib/map/tiles";
import { useMapCamera } from "../../lib/map/use-map-camera";
import { BaseMap } from "./base-map";
import { ClusterMarker, OriginMarker, PinMarker } from "./map-markers";

export interface MapContentProps {
  pins: MapPin[];
  selectedId?: string | null;
  origin?: Coordinates;
  /** The map frames these positions, and frames them again when they change. */
  focus: Coordinates[];
  onPinPress: (id: string) => void;
}

interface MapSceneProps extends MapContentProps {
  tileSet?: TileSet;
  viewport: Size;
}

export function MapScene({
  pins,
  selectedId,
  origin,
  focus,
  onPinPress,
  tileSet,
  viewport,
}: MapSceneProps): ReactElement {
  const { t } = useTranslation("centers");
  const homeCamera = fitCamera(focus.map(projectToWorld), viewport);
  const { camera, layerStyle, gesture, animateTo } = useMapCamera(homeCamera, viewport);

  // The selected pin never joins a cluster, and is drawn last.
  const pinIndex = useMemo(
    () => createPinIndex(pins.filter(({ id }) => id !== selectedId)),
    [pins, selectedId],
  );
  const markers = [
    ...getVisibleMarkers(pinIndex, camera, viewport),
    ...pins.filter(({ id }) => id === selectedId).map((pin) => getPinMarker(pin, camera, viewport)),
  ];
  const originPosition = origin && projectToScreen(projectToWorld(origin), camera, viewport);
  const pinPositions = markers.map(({ position }) => position).concat(originPosition ?? []);

  const zoomBy = (zoomChange: number): void => {
    animateTo(zoomCamera(camera, zoomChange, { x: 0, y: 0 }));
  };

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <Animated.View style={[StyleSheet.absoluteFill, layerStyle]}>
            <View aria-hidden className="absolute inset-0">
              {tileSet && (
                <BaseMap
                  tileSet={tileSet}
                  camera={camera}
                  viewport={viewport}
                  pins={pinPositions}
                />
              )}
            </View>
            {originPosition && <OriginMarker position={originPosition} />}
            {markers.map((marker) =>
              marker.kind === "pin" ? (
                <PinMarker
                  key={marker.key}
                  pin={marker.pin}
                  position={marker.position}
                  isSelected={marker.pin.id === selectedId}
                  onPress={() => {
                    onPinPress(marker.pin.id);
                  }}
                />
              ) : (
                <ClusterMarker
                  key={marker.key}
                  pinCount={marker.pinCount}
                  position={marker.position}
                  onPress={() => {
                    animateTo(marker.expansionCamera);
                  }}
                />
              ),
            )}
          </Animated.View>
        </View>
      </GestureDetector>
      <View className="absolute right-2 top-2 rounded-md border border-divider bg-surface">
        <IconButton
          icon={Plus}
          label={t("map.zoomIn")}
          isDisabled={camera.zoom >= MAX_ZOOM}
          onPress={() => {
            zoomBy(1);
          }}
        />
        <View className="mx-2 h-px bg-divider" />
        <IconButton
          icon={Minus}
          label={t("map.zoomOut")}
          isDisabled={camera.zoom <= MIN_ZOOM}
          onPress={() => {
            zoomBy(-1);
          }}
        />
      </View>
    </>
  );
}
