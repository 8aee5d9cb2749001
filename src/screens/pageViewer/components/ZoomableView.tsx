import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {clamp, useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {clampOffset, getZoomedOffset} from '../zoomOffsets';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 16;
const SWIPE_DISTANCE = 70;

interface ZoomableViewProps {
  /** Called for a horizontal swipe while not zoomed: 1 for the next page, -1 for the previous. */
  onSwipe(step: number): void;
  children: ReactNode;
}

/** Pinch and double tap zoom about the fingers; a drag pans. */
export function ZoomableView({onSwipe, children}: ZoomableViewProps): ReactElement {
  const size = useSharedValue({width: 0, height: 0});
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);
  const wasZoomed = useSharedValue(false);

  const pinch = usePinchGesture({
    onUpdate: event => {
      'worklet';
      const nextScale = clamp(scale.get() * event.scaleChange, 1, MAX_SCALE);
      const {width, height} = size.get();
      offsetX.set(getZoomedOffset(offsetX.get(), event.focalX, width, scale.get(), nextScale));
      offsetY.set(getZoomedOffset(offsetY.get(), event.focalY, height, scale.get(), nextScale));
      scale.set(nextScale);
      wasZoomed.set(true);
    },
  });
  const pan = usePanGesture({
    averageTouches: true,
    onBegin: () => {
      'worklet';
      wasZoomed.set(scale.get() > 1);
    },
    onUpdate: event => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + event.changeX, size.get().width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + event.changeY, size.get().height, scale.get()));
    },
    onDeactivate: event => {
      'worklet';
      if (!wasZoomed.get() && Math.abs(event.translationX) > SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, -Math.sign(event.translationX));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: event => {
      'worklet';
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const {width, height} = size.get();
      offsetX.set(withTiming(getZoomedOffset(offsetX.get(), event.x, width, scale.get(), nextScale)));
      offsetY.set(withTiming(getZoomedOffset(offsetY.get(), event.y, height, scale.get(), nextScale)));
      scale.set(withTiming(nextScale));
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offsetX.get()}, {translateY: offsetY.get()}, {scale: scale.get()}],
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        className="flex-1 overflow-hidden"
        onLayout={({nativeEvent: {layout}}) => size.set({width: layout.width, height: layout.height})}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
