import { useEffect } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { ImageSize } from '@/utils/imageSize';
import {
  calculatePageStep,
  calculateZoomOffset,
  clampZoomOffset,
  isCloseSwipe,
} from '@/utils/photoViewer';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const TIMING = { duration: 220 };
const NO_OFFSET = { x: 0, y: 0 };

interface GestureOptions {
  images: ImageSize[];
  index: number;
  frame: ImageSize;
  onIndexChange: (index: number) => void;
  onClose: () => void;
}

/** Pinch and double tap zoom. A drag pans a zoomed photo, and otherwise pages or closes. */
export function usePhotoViewerGestures({
  images,
  index,
  frame,
  onIndexChange,
  onClose,
}: GestureOptions) {
  const image = images[index] ?? frame;
  const lastIndex = images.length - 1;
  const restingX = -index * frame.width;
  const scale = useSharedValue(1);
  const zoomOffset = useSharedValue(NO_OFFSET);
  const stripX = useSharedValue(restingX);
  const stripY = useSharedValue(0);
  const touchOrigin = useSharedValue(NO_OFFSET);
  const dragMode = useSharedValue<'pan' | 'page' | 'close'>('pan');

  useEffect(() => {
    stripX.set(withTiming(restingX, TIMING));
    scale.set(1);
    zoomOffset.set(NO_OFFSET);
  }, [restingX, stripX, scale, zoomOffset]);

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = Math.min(MAX_SCALE, Math.max(1, scale.get() * scaleChange));
    const offset = calculateZoomOffset(
      zoomOffset.get(),
      nextScale / scale.get(),
      { x: focalX, y: focalY },
      frame,
    );
    zoomOffset.set(clampZoomOffset(offset, nextScale, image, frame));
    scale.set(nextScale);
  });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const offset = calculateZoomOffset(NO_OFFSET, nextScale, { x, y }, frame);
      zoomOffset.set(withTiming(clampZoomOffset(offset, nextScale, image, frame), TIMING));
      scale.set(withTiming(nextScale, TIMING));
    });

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onBegin(({ x, y }) => touchOrigin.set({ x, y }))
    .onStart(({ x, y, numberOfPointers }) => {
      const origin = touchOrigin.get();
      if (scale.get() > 1 || numberOfPointers > 1) dragMode.set('pan');
      else dragMode.set(Math.abs(x - origin.x) >= Math.abs(y - origin.y) ? 'page' : 'close');
    })
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      if (dragMode.get() === 'page') {
        stripX.set(restingX + translationX);
      } else if (dragMode.get() === 'close') {
        stripY.set(Math.max(0, translationY));
      } else {
        const { x, y } = zoomOffset.get();
        zoomOffset.set(
          clampZoomOffset({ x: x + changeX, y: y + changeY }, scale.get(), image, frame),
        );
      }
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }) => {
      if (dragMode.get() === 'page') {
        const step = calculatePageStep(translationX, velocityX, frame.width);
        const nextIndex = Math.min(lastIndex, Math.max(0, index + step));
        stripX.set(withTiming(-nextIndex * frame.width, TIMING));
        scheduleOnRN(onIndexChange, nextIndex);
      } else if (dragMode.get() === 'close') {
        if (isCloseSwipe(translationY, velocityY)) scheduleOnRN(onClose);
        else stripY.set(withTiming(0, TIMING));
      }
    });

  return {
    gesture: Gesture.Simultaneous(pinch, drag, doubleTap),
    backdropStyle: useAnimatedStyle(() => ({ opacity: 1 - stripY.get() / frame.height })),
    stripStyle: useAnimatedStyle(() => ({
      transform: [{ translateX: stripX.get() }, { translateY: stripY.get() }],
    })),
    zoomStyle: useAnimatedStyle(() => ({
      transform: [
        { translateX: zoomOffset.get().x },
        { translateY: zoomOffset.get().y },
        { scale: scale.get() },
      ],
    })),
  };
}
