import { useEffect, useMemo, useState } from "react";
import type { ViewStyle } from "react-native";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";
import {
  type AnimatedStyle,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { type Camera, getWorldSize, panCamera, type Size, zoomCamera } from "./camera";

interface MapCamera {
  /** The camera that the map is drawn for. It changes when a gesture ends. */
  camera: Camera;
  /** Moves the drawn map along with a gesture or animation, on the UI thread. */
  layerStyle: AnimatedStyle<ViewStyle>;
  gesture: ComposedGesture;
  animateTo: (camera: Camera) => void;
}

const ANIMATION = { duration: 220 };

/** The camera starts at `homeCamera` and returns there whenever that changes. */
export function useMapCamera(homeCamera: Camera, viewport: Size): MapCamera {
  const homeKey = JSON.stringify(homeCamera);
  const [moved, setMoved] = useState({ homeKey, camera: homeCamera });
  if (moved.homeKey !== homeKey) setMoved({ homeKey, camera: homeCamera });
  const { camera } = moved;

  const liveCamera = useSharedValue(homeCamera);
  const { x, y, zoom } = homeCamera;
  useEffect(() => {
    liveCamera.set({ x, y, zoom });
  }, [liveCamera, x, y, zoom]);

  const gesture = useMemo(() => {
    const commitCamera = (): void => {
      "worklet";
      scheduleOnRN(setMoved, { homeKey, camera: liveCamera.get() });
    };
    const pan = Gesture.Pan()
      .withTestId("map-pan")
      .minDistance(4)
      .averageTouches(true)
      .onChange(({ changeX, changeY }) => {
        liveCamera.set(panCamera(liveCamera.get(), { x: changeX, y: changeY }));
      })
      .onEnd(commitCamera);
    const pinch = Gesture.Pinch()
      .onChange(({ scaleChange, focalX, focalY }) => {
        const focus = { x: focalX - viewport.width / 2, y: focalY - viewport.height / 2 };
        liveCamera.set(zoomCamera(liveCamera.get(), Math.log2(scaleChange), focus));
      })
      .onEnd(commitCamera);
    return Gesture.Simultaneous(pan, pinch);
  }, [homeKey, liveCamera, viewport]);

  const layerStyle = useAnimatedStyle(() => {
    const live = liveCamera.get();
    const worldSize = getWorldSize(live.zoom);
    return {
      transform: [
        { translateX: (camera.x - live.x) * worldSize },
        { translateY: (camera.y - live.y) * worldSize },
        { scale: 2 ** (live.zoom - camera.zoom) },
      ],
    };
  });

  return {
    camera,
    layerStyle,
    gesture,
    animateTo: (target) => {
      setMoved({ homeKey, camera: target });
      liveCamera.set(withTiming(target, ANIMATION));
    },
  };
}
